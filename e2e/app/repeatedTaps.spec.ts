import { PREMIUM_WASH, VACUUM } from '../support/catalogue';
import type { PhoneApp } from '../support/PhoneApp';
import { expect, test } from './support/fixtures';
import { recordApiRequests } from './support/network';

// The Confirm button opens over a service card, so a repeated tap on either one reaches the other.

const TAP_INTERVAL_MS = 200;

/** Makes the interval between two taps independent of the machine's speed. */
async function pauseClock({ page }: PhoneApp) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

test.beforeEach(async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH, VACUUM);
  await app.page.clock.install();
  await app.page.reload();
  await app.scanCode(code);
});

test('a double tap on a service does not confirm it', async ({ app }) => {
  const requests = recordApiRequests(app.page);
  await pauseClock(app);

  await app.getServiceCard('Premium car wash').tap();
  await app.page.clock.runFor(TAP_INTERVAL_MS);
  await expect(app.getButton('Cancel')).toBeInViewport({ ratio: 1 });
  await app.getButton('Confirm').tap({ force: true });

  await app.page.clock.resume();
  await expect(app.getButton('Confirm')).toBeEnabled();
  expect(requests).toEqual([]);
});

test('a double tap on Confirm does not select another service', async ({ app }) => {
  await app.getServiceCard('Premium car wash').tap();
  await expect(app.getButton('Confirm')).toBeEnabled();
  await pauseClock(app);

  await app.getButton('Confirm').tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.page.clock.runFor(TAP_INTERVAL_MS);
  await app.getServiceCard('Vacuum, 10 minutes').tap({ force: true });

  await app.page.clock.resume();
  await expect(app.getServiceCard('Vacuum, 10 minutes')).toBeEnabled();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
