import type {
  Customer,
  Entitlement,
  EntitlementValues,
  Organisation,
} from '../../support/Organisation';
import type { StaffApi } from '../../support/StaffApi';

export type Purchase = EntitlementValues & { usedCount?: number; isSuspended?: boolean };

/** `entitlement` is the account's first purchase. */
export type Account = { code: string; customer: Customer; entitlement: Entitlement };

/** Creates customers with purchases. `staffApi` redeems each purchase's `usedCount`. */
export class AccountFactory {
  constructor(
    private readonly organisation: Organisation,
    private readonly staffApi: StaffApi,
  ) {}

  async createAccount(purchase: Purchase, ...otherPurchases: Purchase[]): Promise<Account> {
    const customer = await this.organisation.createCustomer();
    const entitlement = await this.createEntitlement(customer, purchase);
    for (const otherPurchase of otherPurchases) {
      await this.createEntitlement(customer, otherPurchase);
    }
    const { code } = await this.organisation.issueAccountCode(customer);
    return { code, customer, entitlement };
  }

  /** Returns an account whose `code` is a ticket for its first purchase. */
  async createTicket(
    { usedCount = 0, ...purchase }: Purchase,
    ...otherPurchases: Purchase[]
  ): Promise<Account> {
    const account = await this.createAccount(purchase, ...otherPurchases);
    // An exhausted entitlement cannot get a ticket, so its uses are redeemed afterwards.
    const { code } = await this.organisation.issueTicket(account.entitlement);
    await this.redeemUses(account.entitlement, usedCount);
    return { ...account, code };
  }

  async redeemUses(entitlement: Entitlement, useCount: number): Promise<void> {
    for (let index = 0; index < useCount; index += 1) {
      await this.staffApi.redeemEntitlement(entitlement);
    }
  }

  private async createEntitlement(
    customer: Customer,
    { usedCount = 0, isSuspended = false, ...values }: Purchase,
  ): Promise<Entitlement> {
    const entitlement = await this.organisation.createEntitlement(customer, values);
    await this.redeemUses(entitlement, usedCount);
    if (isSuspended) {
      await this.organisation.updateEntitlement(entitlement, { status: 'suspended' });
    }
    return entitlement;
  }
}
