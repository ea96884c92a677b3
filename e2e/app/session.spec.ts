import { PREMIUM_WASH } from '../support/catalogue';
import { expect, test } from './support/fixtures';
import { interceptRequests, recordApiRequests } from './support/network';

test('a disabled operator is signed out at the next request', async ({
  app,
  organisation,
  operator,
}) => {
  await organisation.updateOperator(operator, { active: false });

  await app.openTab('Redemptions');

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(app.getText('Account disabled – contact your administrator')).toBeVisible();
});

test('a password change ends the session at the next request', async ({
  app,
  organisation,
  operator,
}) => {
  await organisation.updateOperator(operator, { password: 'another-password' });

  await app.openTab('Redemptions');

  await expect(app.getText('Your session has ended. Sign in again.')).toBeVisible();
});

test('a refused access token is refreshed silently', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH);
  await interceptRequests(
    app.page,
    '/lookup',
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    { times: 1 },
  );
  const requests = recordApiRequests(app.page);

  await app.scanCode(code);

  await expect(app.getText('3 remaining')).toBeVisible();
  expect(requests).toEqual(['GET /lookup', 'POST /auth/refresh', 'GET /lookup']);
});

test('a restart keeps the session', async ({ app }) => {
  await app.page.reload();

  await expect(app.getText('Point at the customer’s code')).toBeVisible();
});

test('a restart after sign-out opens Sign-in', async ({ app }) => {
  await app.openTab('Settings');
  await app.getButton('Sign out').tap();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await app.getButton('Sign in').waitFor();

  await app.page.reload();

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a redemption stores no customer data on the device', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH);
  const initialStorage = await app.page.context().storageState();
  await app.scanCode(code);

  await app.redeemService('Premium car wash');

  await expect(app.getText('2 remaining')).toBeVisible();
  expect(await app.page.context().storageState()).toEqual(initialStorage);
});
