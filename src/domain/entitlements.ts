import type { Entitlement, EntitlementKind, Locale } from './types';

export const ENTITLEMENT_KINDS: readonly EntitlementKind[] = ['one_time', 'subscription'];

export function isRedeemable(entitlement: Entitlement): boolean {
  return entitlement.rejectionCode === null;
}

export function countRedeemable(entitlements: Entitlement[], kind: EntitlementKind): number {
  return entitlements.filter((entitlement) => entitlement.kind === kind).filter(isRedeemable)
    .length;
}

/** Returns the first kind with a redeemable entitlement, else the kind of the first entitlement. */
export function getInitialKind(entitlements: Entitlement[]): EntitlementKind {
  const redeemableKind = ENTITLEMENT_KINDS.find((kind) => countRedeemable(entitlements, kind) > 0);
  return redeemableKind ?? entitlements[0]?.kind ?? 'one_time';
}

export function getUseLimit(entitlement: Entitlement): number | null {
  return entitlement.kind === 'one_time' ? entitlement.totalUses : entitlement.periodUses;
}

export function getServiceName(
  service: Pick<Entitlement, 'serviceName_en' | 'serviceName_lt'>,
  locale: Locale,
): string {
  return service[`serviceName_${locale}`];
}
