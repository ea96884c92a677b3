import { FakeApi } from '../../dev/fakeApi/FakeApi';
import type { Entitlement } from '../../src/domain/types';

/** Returns an API whose Premium car wash entitlement has `fields`. */
export function createApiWithEntitlement(fields: Partial<Entitlement>) {
  const api = new FakeApi();
  Object.assign(api.backend.getEntitlement('premium-wash'), fields);
  return api;
}

export function createApiWithLastRedemption(createdAt: string) {
  return createApiWithEntitlement({
    lastRedemption: { id: 'earlier', createdAt, siteName: 'Kaunas North', operatorId: 'other' },
  });
}

/** Matches the label, code and a service name of the sample account. */
export const CUSTOMER_DATA_PATTERN = /•••482|7K3M9Q2XH4TB|Premium car wash/;
