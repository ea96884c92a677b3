import { PREMIUM_WASH, VACUUM } from '../support/catalogue';
import type { Symbology } from '../support/FakeCamera';
import { generateDigits } from '../support/Organisation';
import { expect, test } from './support/fixtures';

function generateEan13(prefix: string): string {
  const digits = prefix + generateDigits(12 - prefix.length);
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
}

const SYMBOLS: [description: string, symbology: Symbology, generateCode: () => string][] = [
  ['a QR code', 'QRCode', () => `QR${generateDigits()}`],
  ['a Code 128 barcode', 'Code128', () => `BAR${generateDigits()}`],
  ['an EAN-13 barcode', 'EAN13', () => generateEan13('477')],
  ['an EAN-13 barcode with a leading zero', 'EAN13', () => generateEan13('0')],
];

for (const [description, symbology, generateCode] of SYMBOLS) {
  test(`${description} in the camera stream opens the account`, async ({
    app,
    accounts,
    organisation,
  }) => {
    const code = generateCode();
    const { customer } = await accounts.createAccount(PREMIUM_WASH);
    await organisation.issueAccountCode(customer, { code });

    await app.scanCode(code, symbology);

    await expect(app.getServiceCard('Premium car wash')).toBeVisible();
  });
}

test('Scan next lets the camera read another customer’s code', async ({ app, accounts }) => {
  const firstAccount = await accounts.createAccount(PREMIUM_WASH);
  const secondAccount = await accounts.createAccount(VACUUM);
  await app.scanCode(firstAccount.code);
  await app.getButton('Scan next').tap();

  await app.scanCode(secondAccount.code);

  await expect(app.getServiceCard('Vacuum, 10 minutes')).toBeVisible();
  await expect(app.getServiceCard('Premium car wash')).toHaveCount(0);
});

test(
  'without camera permission, Scanner explains why and manual entry works',
  { tag: '@acceptance' },
  async ({ openApp, operator, accounts }) => {
    const { code } = await accounts.createAccount(PREMIUM_WASH);
    const app = await openApp({ permissions: [] });
    await app.signIn(operator);
    await expect(app.getText(/uses the camera only to read customers’ codes/)).toBeVisible();
    await expect(app.getButton('Allow camera')).toBeVisible();

    await app.enterCode(code);

    await expect(app.getServiceCard('Premium car wash')).toBeVisible();
  },
);

test('a keyboard-mode scanner submits a code in Manual entry', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH);
  await app.getButton('Enter code manually').tap();
  await expect(app.page.getByLabel('Customer code')).toBeFocused();

  await app.page.keyboard.type(`${code}\n`);

  await expect(app.getServiceCard('Premium car wash')).toBeVisible();
});
