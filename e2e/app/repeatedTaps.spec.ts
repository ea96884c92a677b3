import type { Locator } from '@playwright/test';

import { PREMIUM_WASH, VACUUM } from '../support/catalogue';
import type { PhoneApp } from '../support/PhoneApp';
import { expect, test } from './support/fixtures';
import { recordApiRequests } from './support/network';

// This point is on the fifth service card, and on Confirm while the sheet is open.
const TAP_POINT = { x: 195, y: 730 };
const TAP_INTERVAL_MS = 100;

/** Makes the interval between two taps independent of the machine's speed. */
async function pauseClock({ page }: PhoneApp) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

/** Taps `TAP_POINT` as soon as it lies within `target`, even if `target` is disabled. */
async function tapPoint(target: Locator) {
  const containsPoint = () =>
    target.evaluate((element, { x, y }) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return x > left && x < right && y > top && y < bottom;
    }, TAP_POINT);
  await expect.poll(containsPoint).toBe(true);
  await target.page().touchscreen.tap(TAP_POINT.x, TAP_POINT.y);
}

test.beforeEach(async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(VACUUM, VACUUM, VACUUM, VACUUM, PREMIUM_WASH);
  await app.page.clock.install();
  await app.page.reload();
  await app.scanCode(code);
  await app.waitUntilStable();
});

test('a double tap on a service does not confirm it', async ({ app }) => {
  const requests = recordApiRequests(app.page);
  await pauseClock(app);

  await tapPoint(app.getServiceCard('Premium car wash'));
  await app.page.clock.runFor(TAP_INTERVAL_MS);
  await expect(app.getButton('Cancel')).toBeInViewport({ ratio: 1 });
  await tapPoint(app.getButton('Confirm'));

  await app.page.clock.resume();
  await app.waitUntilStable();
  expect(requests).toEqual([]);
  await expect(app.getButton('Confirm')).toBeEnabled();
});

test('a double tap on Confirm does not select the service behind it', async ({ app }) => {
  await app.getServiceCard('Vacuum, 10 minutes').first().tap();
  await expect(app.getButton('Confirm')).toBeEnabled();
  await app.waitUntilStable();
  await pauseClock(app);

  await tapPoint(app.getButton('Confirm'));
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.page.clock.runFor(TAP_INTERVAL_MS);
  await tapPoint(app.getServiceCard('Premium car wash'));

  await app.page.clock.resume();
  await app.waitUntilStable();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
