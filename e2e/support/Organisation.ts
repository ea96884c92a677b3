import { randomInt } from 'node:crypto';

import { getDate, TIME_ZONE } from './dates';
import type { components } from './integrationApi.generated';
import { JsonClient } from './JsonClient';
import { runCommand } from './serverProcesses';
import { API_URL } from './settings';

type Schemas = components['schemas'];

export type Administrator = { email: string; password: string };
export type Code = Schemas['CodeResponse'];
export type Customer = Schemas['CustomerResponse'];
export type Entitlement = Schemas['PurchasedEntitlementResponse'];
export type Operator = Schemas['OperatorResponse'] & { password: string };
export type Redemption = Schemas['RedemptionResponse'];
export type Site = Schemas['SiteResponse'];

type CodeValues = Pick<Schemas['CodeInput'], 'code' | 'expiresAt'>;
export type EntitlementValues = Partial<Schemas['EntitlementInput']> &
  Pick<Schemas['EntitlementInput'], 'kind' | 'serviceName_en' | 'serviceName_lt'>;

const PASSWORD = 'end-to-end-password';

/** Logins and codes are unique across organisations, and all tests share one database. */
export function generateDigits(length = 9): string {
  return String(randomInt(10 ** (length - 1), 10 ** length));
}

/** Creates and reads one organisation's data, through the commands and the integration API. */
export class Organisation {
  private apiKey: Promise<string> | undefined;

  private constructor(readonly id: string) {}

  static async create(name = 'Baltic Self-Service'): Promise<Organisation> {
    const id = await runCommand(['create-organisation', '--name', name, '--timezone', TIME_ZONE]);
    return new Organisation(id);
  }

  async createAdministrator(
    email = `admin${generateDigits(6)}@example.com`,
  ): Promise<Administrator> {
    await runCommand(
      ['create-administrator', '--organisation-id', this.id, '--email', email],
      `${PASSWORD}\n${PASSWORD}\n`,
    );
    return { email, password: PASSWORD };
  }

  createSite(name = 'Vilnius Central'): Promise<Site> {
    const data: Schemas['SiteInput'] = { name, timezone: TIME_ZONE };
    return this.sendRequest('POST', '/sites', data);
  }

  /** Creates a site too, unless `values` has a `siteId`. */
  async createOperator(values: Partial<Schemas['OperatorInput']> = {}): Promise<Operator> {
    const data: Schemas['OperatorInput'] = {
      login: `ruta${generateDigits()}@example.com`,
      password: PASSWORD,
      displayName: 'Rūta Kazlauskė',
      siteId: values.siteId ?? (await this.createSite()).id,
      locale: 'en',
      active: true,
      ...values,
    };
    const operator: Schemas['OperatorResponse'] = await this.sendRequest(
      'POST',
      '/operators',
      data,
    );
    return { ...operator, password: data.password };
  }

  async updateOperator({ id }: Operator, data: Schemas['OperatorUpdate']): Promise<void> {
    await this.sendRequest('PATCH', `/operators/${id}`, data);
  }

  /** The default `externalId` gives the label `•••482`. */
  createCustomer(externalId = `C-${generateDigits()}482`): Promise<Customer> {
    const data: Schemas['CustomerInput'] = { externalId };
    return this.sendRequest('POST', '/customers', data);
  }

  createEntitlement(customer: Customer, values: EntitlementValues): Promise<Entitlement> {
    const data: Schemas['EntitlementInput'] = {
      externalId: `P-${generateDigits(12)}`,
      customerId: customer.id,
      validFrom: getDate(-15),
      validUntil: getDate(75),
      ...values,
    };
    return this.sendRequest('POST', '/entitlements', data);
  }

  updateEntitlement({ id }: Entitlement, data: Schemas['EntitlementUpdate']): Promise<Entitlement> {
    return this.sendRequest('PATCH', `/entitlements/${id}`, data);
  }

  /** Returns the entitlement as it is stored now. */
  async fetchEntitlement({ id, customerId }: Entitlement): Promise<Entitlement | undefined> {
    const path = `/customers/${customerId}`;
    const customer: Schemas['CustomerDetailResponse'] = await this.sendRequest('GET', path);
    return customer.entitlements.find((entitlement) => entitlement.id === id);
  }

  issueAccountCode(customer: Customer, values: CodeValues = {}): Promise<Code> {
    const data: Schemas['CodeInput'] = { kind: 'account', customerId: customer.id, ...values };
    return this.sendRequest('POST', '/codes', data);
  }

  issueTicket({ id, customerId }: Entitlement, values: CodeValues = {}): Promise<Code> {
    const data: Schemas['CodeInput'] = { kind: 'ticket', customerId, entitlementId: id, ...values };
    return this.sendRequest('POST', '/codes', data);
  }

  /** Returns the newest 100 redemptions at the site with `siteId`. */
  async listRedemptions(siteId: string): Promise<Redemption[]> {
    const path = `/redemptions?siteId=${siteId}`;
    const page: Schemas['RedemptionPageResponse'] = await this.sendRequest('GET', path);
    return page.items;
  }

  reverseRedemption(id: string, reason = 'The wash bay was out of order'): Promise<Redemption> {
    const data: Schemas['ReversalInput'] = { reason };
    return this.sendRequest('POST', `/redemptions/${id}/reverse`, data);
  }

  /** Calls the integration API. The first call creates the API key. */
  async sendRequest<Body>(...request: Parameters<JsonClient['send']>): Promise<Body> {
    this.apiKey ??= runCommand([
      'create-api-key',
      '--organisation-id',
      this.id,
      '--name',
      'Kiosks',
    ]);
    return new JsonClient(`${API_URL}/integration/v1`, await this.apiKey).send(...request);
  }
}
