import { abortRequest, ignoreRequest, interceptRequests } from '../support/network';
import type { AppStates } from './AppState';

const CODE = '7K3M9Q2XH4TB';

export const manualEntryStates: AppStates = {
  empty: async ({ app, t, operator }) => {
    await app.signIn(operator);
    await app.getButton(t('common.enterCodeManually')).tap();
    await app.getText(t('manualEntry.hint')).waitFor();
  },

  'field error': async ({ app, t, operator }) => {
    await app.signIn(operator);
    await app.enterCode('7K3M');
    await app.getText(t('validation.codeTooShort')).waitFor();
  },

  busy: async ({ app, operator }) => {
    await app.signIn(operator);
    await interceptRequests(app.page, '/lookup', ignoreRequest);
    await app.enterCode(CODE);
    await app.getBusyButton().waitFor();
  },

  'lookup failed': async ({ app, t, operator }) => {
    await app.signIn(operator);
    await interceptRequests(app.page, '/lookup', abortRequest);
    await app.enterCode(CODE);
    await app.getButton(t('common.retry')).waitFor();
  },
};
