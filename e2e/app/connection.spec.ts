import { PREMIUM_WASH } from '../support/catalogue';
import type { PhoneApp } from '../support/PhoneApp';
import { expect, test } from './support/fixtures';
import { dropResponse, interceptRequests } from './support/network';

const NETWORK_MESSAGE = 'No connection – redemption not recorded. Retry';

test.describe('offline', () => {
  test(
    'a scan shows the offline message and records nothing',
    { tag: '@acceptance' },
    async ({ app, accounts, camera, organisation, operator }) => {
      const { code } = await accounts.createAccount(PREMIUM_WASH);
      await app.waitForCamera();
      await app.page.context().setOffline(true);

      await camera.showCode(code);
      await app.waitForCameraFrames(5);

      await expect(app.getText('You’re offline')).toBeVisible();
      await expect(app.getText('Codes can’t be checked until you reconnect.')).toBeVisible();
      expect(await organisation.listRedemptions(operator.siteId)).toEqual([]);
    },
  );

  test('a code in view is looked up when the connection returns', async ({
    app,
    accounts,
    camera,
  }) => {
    const { code } = await accounts.createAccount(PREMIUM_WASH);
    await app.waitForCamera();
    await app.page.context().setOffline(true);
    await app.getText('You’re offline').waitFor();
    await camera.showCode(code);
    await app.waitForCameraFrames(5);

    await app.page.context().setOffline(false);

    await expect(app.getText('3 remaining')).toBeVisible();
  });

  test('a confirmation is not queued until the connection returns', async ({
    app,
    accounts,
    organisation,
    operator,
  }) => {
    const { code } = await accounts.createAccount(PREMIUM_WASH);
    await app.scanCode(code);
    await app.page.context().setOffline(true);
    await app.redeemService('Premium car wash');
    await app.getText(NETWORK_MESSAGE).waitFor();
    const statusResponse = app.page.waitForResponse('**/redemptions/*');

    await app.page.context().setOffline(false);

    expect((await statusResponse).status()).toBe(404);
    expect(await organisation.listRedemptions(operator.siteId)).toEqual([]);
  });
});

test.describe('after a response is lost', () => {
  async function redeemWithLostResponse(app: PhoneApp, code: string) {
    await app.scanCode(code);
    await interceptRequests(app.page, '/redemptions', dropResponse, { times: 1 });
    await app.redeemService('Premium car wash');
    await app.getText(NETWORK_MESSAGE).waitFor();
  }

  test('Retry charges one use in total', async ({ app, accounts, organisation }) => {
    const { code, entitlement } = await accounts.createAccount(PREMIUM_WASH);
    await redeemWithLostResponse(app, code);
    expect(await organisation.fetchEntitlement(entitlement)).toMatchObject({ usedCount: 1 });

    await app.getButton('Retry').tap();

    await expect(app.getText('2 remaining')).toBeVisible();
    expect(await organisation.fetchEntitlement(entitlement)).toMatchObject({ usedCount: 1 });
  });

  test('Cancel and a new confirmation charge one use in total', async ({
    app,
    accounts,
    organisation,
  }) => {
    const { code, entitlement } = await accounts.createAccount(PREMIUM_WASH);
    await redeemWithLostResponse(app, code);
    await app.getButton('Cancel').tap();

    await app.redeemService('Premium car wash');

    await expect(app.getText('2 remaining')).toBeVisible();
    expect(await organisation.fetchEntitlement(entitlement)).toMatchObject({ usedCount: 1 });
  });

  test('a rescan reports that the redemption was recorded', async ({ app, accounts }) => {
    const { code } = await accounts.createAccount(PREMIUM_WASH);
    await redeemWithLostResponse(app, code);
    await app.getButton('Cancel').tap();
    await app.getButton('Scan next').tap();

    await app.scanCode(code);

    await expect(
      app.getText(/^Premium car wash for Client •••482 was redeemed at \d\d:\d\d\.$/),
    ).toBeVisible();
    await expect(app.getText('2 remaining')).toBeVisible();
  });
});
