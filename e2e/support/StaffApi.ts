import { randomUUID } from 'node:crypto';

import type { Credentials, RedemptionRequest, SessionResponse } from '../../src/domain/types';
import { JsonClient } from './JsonClient';
import { API_URL } from './settings';

/** An operator's session without a browser, for arranging redemptions. */
export class StaffApi {
  private constructor(private readonly client: JsonClient) {}

  static async signIn({ login, password }: Credentials, serverUrl = API_URL): Promise<StaffApi> {
    const session: SessionResponse = await new JsonClient(serverUrl).send('POST', '/auth/sign-in', {
      login,
      password,
    });
    return new StaffApi(new JsonClient(serverUrl, session.token));
  }

  /** Returns the id of the stored redemption, which can be a rejection. */
  async redeemEntitlement(entitlement: { id: string }): Promise<string> {
    const data: RedemptionRequest = { id: randomUUID(), entitlementId: entitlement.id };
    await this.client.send('POST', '/redemptions', data);
    return data.id;
  }
}
