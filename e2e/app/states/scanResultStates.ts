import type { LookupResponse } from '../../../src/domain/types';
import { EXPRESS_WASH, PREMIUM_WASH, VACUUM } from '../../support/catalogue';
import { getDate } from '../../support/dates';
import { abortRequest, dropResponse, editResponse, interceptRequests } from '../support/network';
import type { AppStates, StateContext } from './AppState';
import { LONG_NAME_PURCHASE, MIXED_PURCHASES } from './purchases';
import {
  cancelAfterLostResponse,
  openAccount,
  openConfirmSheet,
  openScanResult,
  selectService,
  showRecordedNotice,
} from './steps';

async function selectSubscriptions({ app, t }: StateContext): Promise<void> {
  await app.page.getByRole('tab', { name: t('result.kind.subscription') }).tap();
}

async function confirmRedemption({ app, t }: StateContext): Promise<void> {
  await app.getButton(t('confirm.submit')).tap();
  await app.getText(t('redemptions.status.redeemed')).waitFor();
}

export const scanResultStates: AppStates = {
  valid: async (context) => {
    await openAccount(context, ...MIXED_PURCHASES);
  },

  subscriptions: async (context) => {
    await openAccount(context, ...MIXED_PURCHASES);
    await selectSubscriptions(context);
  },

  'empty tab': async (context) => {
    await openAccount(context, PREMIUM_WASH);
    await selectSubscriptions(context);
  },

  ticket: async (context) => {
    const { code } = await context.accounts.createTicket(EXPRESS_WASH, PREMIUM_WASH);
    await openScanResult(context, code);
  },

  'not yet valid and expired services': async (context) => {
    await openAccount(
      context,
      { ...PREMIUM_WASH, validFrom: getDate(7) },
      { ...VACUUM, validUntil: getDate(-2) },
    );
  },

  'no purchases': async (context) => {
    const { organisation } = context;
    const { code } = await organisation.issueAccountCode(await organisation.createCustomer());
    await openScanResult(context, code);
  },

  'end of 40 entitlements': async (context) => {
    await openAccount(context, PREMIUM_WASH, ...Array.from({ length: 39 }, () => VACUUM));
    await context.app.scrollToEnd();
  },

  redeemed: async (context) => {
    await openAccount(context, ...MIXED_PURCHASES);
    await selectService(context, PREMIUM_WASH);
    await confirmRedemption(context);
  },

  'redeemed with a long service name': async (context) => {
    await openConfirmSheet(context, LONG_NAME_PURCHASE);
    await confirmRedemption(context);
  },

  'unconfirmed redemption': async (context) => {
    await cancelAfterLostResponse(context);
  },

  'recorded redemption notice': showRecordedNotice,

  'already used': async (context) => {
    const { code } = await context.accounts.createTicket({ ...EXPRESS_WASH, usedCount: 1 });
    await openScanResult(context, code);
  },

  'already used with an unconfirmed redemption': async (context) => {
    const { app, t } = context;
    const { code } = await context.accounts.createTicket(EXPRESS_WASH);
    await openScanResult(context, code);
    await selectService(context, EXPRESS_WASH);
    await interceptRequests(app.page, '/redemptions', dropResponse, { times: 1 });
    await app.page.route('**/redemptions/*', abortRequest);
    await app.getButton(t('confirm.submit')).tap();
    await app.getText(t('confirm.networkTitle')).waitFor();
    await app.getButton(t('common.cancel')).tap();
    await app.getButton(t('result.scanNext')).tap();
    await app.enterCode(code);
    await app.getText(t('unconfirmedNotice.title')).waitFor();
  },

  expired: async (context) => {
    const ticket = await context.accounts.createTicket({
      ...EXPRESS_WASH,
      validUntil: getDate(-1),
    });
    await openScanResult(context, ticket.code);
  },

  unrecognised: (context) => openScanResult(context, 'X9F2K77QA1'),

  'unrecognised URL': (context) =>
    openScanResult(context, `https://example.com/offers?reference=${'0123456789'.repeat(8)}`),

  'render error': async ({ app, t, operator }) => {
    await app.signIn(operator);
    await interceptRequests(
      app.page,
      '/lookup',
      editResponse<LookupResponse>((body) => ({ ...body, usedAt: 'not a timestamp' })),
    );
    await app.enterCode('X9F2K77QA1');
    await app.getText(t('renderError.body')).waitFor();
  },
};
