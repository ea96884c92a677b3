import { abortRequest, ignoreRequest, interceptRequests, refuseRequest } from '../support/network';
import type { AppStates } from './AppState';

export const signInStates: AppStates = {
  empty: ({ app, t }) => app.getButton(t('signIn.submit')).waitFor(),

  'field errors': async ({ app, t }) => {
    await app.submitCredentials({ login: 'ruta@', password: '' });
    await app.getText(t('validation.passwordRequired')).waitFor();
  },

  busy: async ({ app, operator }) => {
    await interceptRequests(app.page, '/auth/sign-in', ignoreRequest);
    await app.submitCredentials(operator);
    await app.getBusyButton().waitFor();
  },

  'wrong credentials': async ({ app, t, operator }) => {
    await app.submitCredentials({ login: operator.login, password: 'wrong-password' });
    await app.getText(t('errors.WRONG_CREDENTIALS')).waitFor();
  },

  'account disabled': async ({ app, t, organisation }) => {
    await app.submitCredentials(await organisation.createOperator({ active: false }));
    await app.getText(t('errors.ACCOUNT_DISABLED')).waitFor();
  },

  'too many attempts': async ({ app, t, operator }) => {
    await interceptRequests(app.page, '/auth/sign-in', refuseRequest(429, 'TOO_MANY_ATTEMPTS'));
    await app.submitCredentials(operator);
    await app.getText(t('errors.TOO_MANY_ATTEMPTS')).waitFor();
  },

  'no connection': async ({ app, t, operator }) => {
    await interceptRequests(app.page, '/auth/sign-in', abortRequest);
    await app.submitCredentials(operator);
    await app.getText(t('errors.NETWORK')).waitFor();
  },

  'session ended': async ({ app, t, operator, organisation }) => {
    await app.signIn(operator);
    await organisation.updateOperator(operator, { password: 'another-password' });
    await app.openTab('Redemptions');
    await app.getText(t('errors.INVALID_TOKEN')).waitFor();
  },
};
