import { create as createAxios, type CreateAxiosDefaults } from 'axios';

import type { SecureStorage } from '../services/SecureStorage';
import type { Services } from '../services/Services';
import { createEntitlementsService } from './createEntitlementsService';
import { createRedemptionsService } from './createRedemptionsService';
import { createSessionService } from './createSessionService';
import { HttpClient } from './HttpClient';
import { SessionStore } from './SessionStore';

export function createServices(storage: SecureStorage, axiosConfig: CreateAxiosDefaults): Services {
  const sessionStore = new SessionStore(storage);
  const client = new HttpClient(createAxios(axiosConfig), sessionStore);

  return {
    entitlements: createEntitlementsService(client),
    redemptions: createRedemptionsService(client),
    session: createSessionService(client, sessionStore),
    storage,
  };
}
