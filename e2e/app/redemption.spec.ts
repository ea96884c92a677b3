import { COFFEE, EXPRESS_WASH, PREMIUM_WASH } from '../support/catalogue';
import { getOutcomeBanner } from './support/banner';
import { expect, test } from './support/fixtures';
import { recordApiRequests } from './support/network';

test(
  'a redemption shows a toast, lowers the balance and is listed',
  { tag: '@acceptance' },
  async ({ app, accounts, organisation }) => {
    const { code, entitlement } = await accounts.createAccount({ ...PREMIUM_WASH, usedCount: 1 });
    await app.scanCode(code);

    await app.redeemService('Premium car wash');

    await expect(app.getText('Premium car wash · 1 remaining')).toBeVisible();
    await expect(app.getText('1 remaining')).toBeVisible();
    expect(await organisation.fetchEntitlement(entitlement)).toMatchObject({ remainingUses: 1 });
    await app.getButton('Scan next').tap();
    await app.openTab('Redemptions');
    await expect(app.page.getByLabel('Redeemed: 1')).toBeVisible();
    await expect(app.getText('Premium car wash')).toBeVisible();
    await expect(app.getText('Client •••482')).toBeVisible();
  },
);

test('a decoded code is redeemed with two taps and two requests', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH);
  const requests = recordApiRequests(app.page);
  await app.scanCode(code);

  await app.getServiceCard('Premium car wash').tap();
  await app.getButton('Confirm').tap();

  await expect(app.getText('2 remaining')).toBeVisible();
  expect(requests).toEqual(['GET /lookup', 'POST /redemptions']);
});

test(
  'of two devices that confirm the last use, only one succeeds',
  { tag: '@acceptance' },
  async ({ app, openApp, otherOperator, accounts, organisation }) => {
    const { code, entitlement } = await accounts.createAccount(EXPRESS_WASH);
    await app.scanCode(code);
    const otherApp = await openApp();
    await otherApp.signIn(otherOperator);
    await otherApp.scanCode(code);

    const messages = await Promise.all(
      [app, otherApp].map(async (device) => {
        await device.redeemService('Express wash');
        return device.getText(/^(Redeemed$|Not redeemable)/).innerText();
      }),
    );

    expect(messages.sort()).toEqual([
      'Not redeemable – ask the customer to contact support',
      'Redeemed',
    ]);
    expect(await organisation.fetchEntitlement(entitlement)).toMatchObject({ usedCount: 1 });
  },
);

test('a subscription’s redemption lowers the uses of this period', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount({ ...COFFEE, periodUses: 20 });
  await app.scanCode(code);

  await app.redeemService('Coffee Monthly');

  await expect(app.getText('19 left this period')).toBeVisible();
});

test('a ticket’s last use keeps the Valid banner', async ({ app, accounts }) => {
  const { code } = await accounts.createTicket(EXPRESS_WASH);
  await app.scanCode(code);

  await app.redeemService('Express wash');

  await expect(app.getServiceCard('Express wash')).toContainText('Redeemed by you');
  await expect(getOutcomeBanner(app)).toContainText('Valid');
});

test('My redemptions marks a reversed redemption', async ({
  app,
  accounts,
  organisation,
  staffApi,
}) => {
  const { entitlement } = await accounts.createAccount(PREMIUM_WASH);
  await organisation.reverseRedemption(await staffApi.redeemEntitlement(entitlement));

  await app.openTab('Redemptions');

  await expect(app.page.getByLabel('Reversed: 1')).toBeVisible();
  await expect(app.page.getByLabel('Redeemed: 0')).toBeVisible();
});
