import type { LookupResponse, RedemptionResponse } from '../domain/types';

export interface EntitlementsService {
  lookup(code: string): Promise<LookupResponse>;
  /** `id` is the idempotency key: a repeated `id` returns the original result. */
  redeem(id: string, entitlementId: string): Promise<RedemptionResponse>;
}
