import { getErrorCode } from '../domain/errors';
import type { Redemption } from '../domain/types';
import type { RedemptionsService } from '../services/RedemptionsService';
import type { HttpClient } from './HttpClient';
import { createBodyGuard } from './transport';

export function createRedemptionsService(client: HttpClient): RedemptionsService {
  return {
    listToday: () =>
      client.sendAuthenticated<Redemption[]>({
        method: 'GET',
        url: '/redemptions/today',
        isExpectedBody: Array.isArray,
      }),

    async findById(id) {
      try {
        return await client.sendAuthenticated({
          method: 'GET',
          url: `/redemptions/${id}`,
          isExpectedBody: createBodyGuard<Redemption>('customerLabel'),
        });
      } catch (error) {
        if (getErrorCode(error) === 'NOT_FOUND') {
          return null;
        }
        throw error;
      }
    },
  };
}
