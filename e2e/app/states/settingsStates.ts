import type { Operator } from '../../../src/domain/types';
import { editResponse, interceptRequests } from '../support/network';
import type { AppStates, StateContext } from './AppState';
import { cancelAfterLostResponse } from './steps';

const SUPPORT_CONTACTS = { supportPhone: '+370 600 00000', supportEmail: 'support@example.com' };

async function openSignOutSheet({ app, t }: StateContext): Promise<void> {
  await app.openTab('Settings');
  await app.scrollToEnd();
  await app.getButton(t('signOut.submit')).tap();
  await app.page.getByRole('dialog').waitFor();
}

export const settingsStates: AppStates = {
  'with support contacts': async ({ app, t, operator }) => {
    // The organisation is shared with other tests, so its stored settings stay unchanged.
    await interceptRequests(
      app.page,
      '/me',
      editResponse<Operator>((body) => ({
        ...body,
        organisation: { ...body.organisation, ...SUPPORT_CONTACTS },
      })),
    );
    await app.signIn(operator);
    await app.openTab('Settings');
    await app.getText(t('settings.call')).waitFor();
  },

  'with a long name and no support contacts': async ({ app, t, organisation }) => {
    const displayName = 'Viktorija Aleksandra Kazlauskaitė-Žemaitienė';
    await app.signIn(await organisation.createOperator({ displayName }));
    await app.openTab('Settings');
    await app.getText(t('settings.askAdministrator')).waitFor();
  },

  'sign out': async (context) => {
    await context.app.signIn(context.operator);
    await openSignOutSheet(context);
  },

  'sign out with an unconfirmed redemption': async (context) => {
    await cancelAfterLostResponse(context);
    await context.app.getButton(context.t('result.scanNext')).tap();
    await openSignOutSheet(context);
  },
};
