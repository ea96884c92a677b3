import type { LastRedemption, Redemption } from './types';

const RECENT_REDEMPTION_MS = 10 * 60_000;

export const REDEMPTION_STATUSES = ['redeemed', 'rejected', 'reversed'] as const;

export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

export function getRedemptionStatus(
  redemption: Pick<Redemption, 'result' | 'reversedAt'>,
): RedemptionStatus {
  if (redemption.result !== 'ok') {
    return 'rejected';
  }
  return redemption.reversedAt ? 'reversed' : 'redeemed';
}

export function isRecentRedemption(redemption: LastRedemption): boolean {
  return Date.now() - Date.parse(redemption.createdAt) <= RECENT_REDEMPTION_MS;
}
