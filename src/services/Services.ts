import type { EntitlementsService } from './EntitlementsService';
import type { RedemptionsService } from './RedemptionsService';
import type { SecureStorage } from './SecureStorage';
import type { SessionService } from './SessionService';

/** Built by an entry point. A method that makes a request rejects with `ApiError`. */
export interface Services {
  entitlements: EntitlementsService;
  redemptions: RedemptionsService;
  session: SessionService;
  storage: SecureStorage;
}
