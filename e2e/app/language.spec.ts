import { PREMIUM_WASH } from '../support/catalogue';
import type { PhoneApp } from '../support/PhoneApp';
import { expect, test } from './support/fixtures';

async function selectLithuanian(app: PhoneApp) {
  await app.openTab('Settings');
  await app.page.getByRole('radio', { name: 'Lietuvių' }).tap();
  await expect(app.page.getByRole('heading', { name: 'Nustatymai' })).toBeVisible();
}

test(
  'selecting Lithuanian translates every screen and the service names',
  { tag: '@acceptance' },
  async ({ app, accounts }) => {
    const { page } = app;
    const { code } = await accounts.createAccount(PREMIUM_WASH);

    await selectLithuanian(app);

    await test.step('Scanner', async () => {
      await page.getByRole('tab', { name: 'Skaitytuvas' }).tap();
      await expect(app.getText('Nukreipkite į kliento kodą')).toBeVisible();
    });
    await test.step('Manual entry', async () => {
      await app.getButton('Įvesti kodą ranka').tap();
      await expect(app.getText('Nuo 6 iki 64 simbolių')).toBeVisible();
    });
    await test.step('Scan result', async () => {
      await page.getByLabel('Kliento kodas').fill(code);
      await app.getButton('Tikrinti kodą').tap();
      await expect(app.getText('Liko 3 kartai')).toBeVisible();
      await expect(app.getText(/^Galioja iki\s\d{4}.\d\d.\d\d$/)).toBeVisible();
    });
    await test.step('Confirm', async () => {
      await app.getServiceCard('Aukščiausios klasės plovimas').tap();
      await app.getButton('Patvirtinti').tap();
      await expect(app.getText('Liko 2 kartai')).toBeVisible();
    });
    await test.step('My redemptions', async () => {
      await app.getButton('Nuskaityti kitą').tap();
      await page.getByRole('tab', { name: 'Panaudojimai' }).tap();
      await expect(app.getText('Mano panaudojimai')).toBeVisible();
      await expect(app.getText('Aukščiausios klasės plovimas')).toBeVisible();
    });
    await test.step('Sign-in', async () => {
      await page.getByRole('tab', { name: 'Nustatymai' }).tap();
      await app.getButton('Atsijungti').tap();
      await page.getByRole('dialog').getByRole('button', { name: 'Atsijungti' }).tap();
      await expect(app.getButton('Prisijungti')).toBeVisible();
    });
  },
);

test('a restart keeps the selected language', async ({ app }) => {
  await selectLithuanian(app);

  await app.page.reload();

  await expect(app.getText('Nukreipkite į kliento kodą')).toBeVisible();
});

for (const [locale, expectedLabel] of [
  ['lt-LT', 'Prisijungti'],
  ['de-DE', 'Sign in'],
] as const) {
  test(`a device set to ${locale} starts with "${expectedLabel}"`, async ({ openApp }) => {
    const app = await openApp({ locale });

    await expect(app.getButton(expectedLabel)).toBeVisible();
  });
}
