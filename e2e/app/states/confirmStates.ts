import { EXPRESS_WASH, PREMIUM_WASH, WASH_CLUB } from '../../support/catalogue';
import { ignoreRequest, interceptRequests, refuseRequest } from '../support/network';
import type { AppStates } from './AppState';
import { LONG_NAME_PURCHASE, MIXED_PURCHASES } from './purchases';
import {
  cancelAfterLostResponse,
  confirmWithLostResponse,
  openAccount,
  openConfirmSheet,
  selectService,
} from './steps';

export const confirmStates: AppStates = {
  'one-time service': async (context) => {
    await openAccount(context, ...MIXED_PURCHASES);
    await selectService(context, PREMIUM_WASH);
  },

  'unlimited uses': async (context) => {
    await openConfirmSheet(context, WASH_CLUB);
  },

  'recent use': async (context) => {
    await openConfirmSheet(context, { ...PREMIUM_WASH, usedCount: 1 });
    await context.app.getText(context.t('confirm.recentBody')).waitFor();
  },

  'long service name': async (context) => {
    await openConfirmSheet(context, LONG_NAME_PURCHASE);
  },

  busy: async (context) => {
    const { app, t } = context;
    await openConfirmSheet(context);
    await interceptRequests(app.page, '/redemptions', ignoreRequest);
    await app.getButton(t('confirm.submit')).tap();
    await app.getBusyButton().waitFor();
  },

  'no connection': async (context) => {
    await confirmWithLostResponse(context);
  },

  'after an unconfirmed attempt': async (context) => {
    await cancelAfterLostResponse(context);
    await selectService(context, PREMIUM_WASH);
  },

  'server error': async (context) => {
    const { app, t } = context;
    await openConfirmSheet(context);
    await interceptRequests(app.page, '/redemptions', refuseRequest(503, 'SERVICE_UNAVAILABLE'));
    await app.getButton(t('confirm.submit')).tap();
    await app.getText(t('confirm.serverTitle')).waitFor();
  },

  refused: async (context) => {
    const { app, t } = context;
    await openConfirmSheet(context);
    await interceptRequests(app.page, '/redemptions', refuseRequest(409, 'CONFLICT'));
    await app.getButton(t('confirm.submit')).tap();
    await app.getText(t('confirm.refusedTitle')).waitFor();
  },

  rejected: async (context) => {
    const { app, t, accounts } = context;
    const { entitlement } = await openConfirmSheet(context, EXPRESS_WASH);
    await accounts.redeemUses(entitlement, 1);
    await app.getButton(t('confirm.submit')).tap();
    await app.getText(t('confirm.rejectedTitle')).waitFor();
  },

  reversed: async (context) => {
    const { app, t, operator, organisation } = context;
    await confirmWithLostResponse(context);
    const [redemption] = await organisation.listRedemptions(operator.siteId);
    await organisation.reverseRedemption(redemption!.id);
    await app.getButton(t('common.retry')).tap();
    await app.getText(t('confirm.reversedBody')).waitFor();
  },
};
