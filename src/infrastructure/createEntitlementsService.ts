import type { LookupResponse, RedemptionRequest, RedemptionResponse } from '../domain/types';
import type { EntitlementsService } from '../services/EntitlementsService';
import type { HttpClient } from './HttpClient';
import { createBodyGuard } from './transport';

export function createEntitlementsService(client: HttpClient): EntitlementsService {
  return {
    lookup: (code) =>
      client.sendAuthenticated({
        method: 'GET',
        url: '/lookup',
        params: { code },
        isExpectedBody: createBodyGuard<LookupResponse>('outcome'),
      }),

    redeem: (id, entitlementId) =>
      client.sendAuthenticated({
        method: 'POST',
        url: '/redemptions',
        data: { id, entitlementId } satisfies RedemptionRequest,
        isExpectedBody: createBodyGuard<RedemptionResponse>('entitlement'),
      }),
  };
}
