import { test as base } from '../../support/fixtures';
import type { Operator } from '../../support/Organisation';
import { StaffApi } from '../../support/StaffApi';
import { AccountFactory } from './AccountFactory';

type Fixtures = {
  /** A second operator of `organisation`, at the site Kaunas North. */
  otherOperator: Operator;
  /** Earlier uses of its accounts are redeemed by `otherOperator`. */
  accounts: AccountFactory;
};

export const test = base.extend<Fixtures>({
  otherOperator: async ({ organisation }, provide) => {
    const site = await organisation.createSite('Kaunas North');
    await provide(await organisation.createOperator({ siteId: site.id }));
  },

  accounts: async ({ organisation, otherOperator }, provide) =>
    provide(new AccountFactory(organisation, await StaffApi.signIn(otherOperator))),
});

export { expect } from '@playwright/test';
