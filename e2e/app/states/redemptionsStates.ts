import type { Redemption } from '../../../src/domain/types';
import { COFFEE, EXPRESS_WASH, PREMIUM_WASH, VACUUM, WASH_CLUB } from '../../support/catalogue';
import { getDate } from '../../support/dates';
import { generateDigits } from '../../support/Organisation';
import type { Purchase } from '../support/AccountFactory';
import { abortRequest, editResponse, ignoreRequest, interceptRequests } from '../support/network';
import type { AppStates, StateContext } from './AppState';
import { LONG_NAME_PURCHASE } from './purchases';

async function openRedemptions({ app, operator }: StateContext): Promise<void> {
  await app.signIn(operator);
  await app.openTab('Redemptions');
}

/** Redeems `purchase` for a new customer, and returns the redemption's id. */
async function redeemPurchase(
  { organisation, staffApi }: StateContext,
  purchase: Purchase,
): Promise<string> {
  const customer = await organisation.createCustomer(`C-${generateDigits(12)}`);
  return staffApi.redeemEntitlement(await organisation.createEntitlement(customer, purchase));
}

export const redemptionsStates: AppStates = {
  list: async (context) => {
    const { app, t, organisation } = context;
    await redeemPurchase(context, VACUUM);
    await organisation.reverseRedemption(await redeemPurchase(context, PREMIUM_WASH));
    await redeemPurchase(context, WASH_CLUB);
    await redeemPurchase(context, { ...EXPRESS_WASH, validUntil: getDate(-1) });
    await redeemPurchase(context, COFFEE);
    await redeemPurchase(context, PREMIUM_WASH);
    await openRedemptions(context);
    await app.page.getByLabel(`${t('redemptions.status.redeemed')}: 4`).waitFor();
  },

  'end of 500 redemptions': async (context) => {
    const { app, t } = context;
    await redeemPurchase(context, LONG_NAME_PURCHASE);
    await interceptRequests(
      app.page,
      '/redemptions/today',
      editResponse<Redemption[]>(([redemption]) =>
        Array.from({ length: 500 }, (_, index) => ({ ...redemption!, id: String(index) })),
      ),
    );
    await openRedemptions(context);
    await app.page.getByLabel(`${t('redemptions.status.redeemed')}: 500`).waitFor();
    await app.scrollToEnd();
  },

  empty: async (context) => {
    await openRedemptions(context);
    await context.app.getText(context.t('redemptions.emptyTitle')).waitFor();
  },

  loading: async (context) => {
    const { app, t } = context;
    await interceptRequests(app.page, '/redemptions/today', ignoreRequest);
    await openRedemptions(context);
    await app.page.getByLabel(t('redemptions.loading')).waitFor();
  },

  failed: async (context) => {
    const { app, t } = context;
    await interceptRequests(app.page, '/redemptions/today', abortRequest);
    await openRedemptions(context);
    await app.getText(t('redemptions.loadFailed')).waitFor();
  },
};
