import { EXPRESS_WASH, LAUNDRY, PREMIUM_WASH } from '../support/catalogue';
import { formatTime, getDate } from '../support/dates';
import { generateDigits } from '../support/Organisation';
import { getColorName, getOutcomeBanner } from './support/banner';
import { expect, test } from './support/fixtures';

test(
  'a valid code shows a green banner and the remaining uses',
  { tag: '@acceptance' },
  async ({ app, accounts }) => {
    const { code } = await accounts.createAccount({ ...PREMIUM_WASH, totalUses: 3, usedCount: 1 });

    await app.scanCode(code);

    await expect(getOutcomeBanner(app)).toHaveText(/^Valid.*Client •••482$/);
    expect(await getColorName(getOutcomeBanner(app))).toBe('green');
    await expect(app.page.getByRole('tab', { selected: true })).toContainText('One-time');
    await expect(app.getText('2 remaining')).toBeVisible();
  },
);

test(
  'a used ticket shows an amber banner, the time, the site and the next step',
  { tag: '@acceptance' },
  async ({ app, accounts, organisation, otherOperator }) => {
    const { code } = await accounts.createTicket({ ...EXPRESS_WASH, usedCount: 1 });
    const [redemption] = await organisation.listRedemptions(otherOperator.siteId);

    await app.scanCode(code);

    await expect(getOutcomeBanner(app)).toContainText('Already used');
    expect(await getColorName(getOutcomeBanner(app))).toBe('amber');
    await expect(app.getText(`Today, ${formatTime(redemption!.createdAt)}`)).toBeVisible();
    await expect(app.getText('Kaunas North')).toBeVisible();
    await expect(app.getText('Ask the customer for a new code.')).toBeVisible();
  },
);

test(
  'an expired code shows a grey banner, the date and no services',
  { tag: '@acceptance' },
  async ({ app, accounts, organisation }) => {
    const yesterday = getDate(-1);
    const { customer } = await accounts.createAccount(PREMIUM_WASH);
    const { code } = await organisation.issueAccountCode(customer, { expiresAt: yesterday });
    const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

    await app.scanCode(code);

    await expect(getOutcomeBanner(app)).toContainText('Expired');
    expect(await getColorName(getOutcomeBanner(app))).toBe('grey');
    await expect(app.getText(dateFormat.format(new Date(yesterday)))).toBeVisible();
    await expect(app.getServiceCard('Premium car wash')).toHaveCount(0);
  },
);

test(
  'an unknown code shows a red banner and refers to the administrator',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.enterCode(`X${generateDigits()}`);

    await expect(getOutcomeBanner(app)).toContainText('Unrecognised');
    expect(await getColorName(getOutcomeBanner(app))).toBe('red');
    await expect(app.getText(/contact your administrator/)).toBeVisible();
  },
);

test('a suspended subscription is disabled and shows the reason', async ({ app, accounts }) => {
  const { code } = await accounts.createAccount(PREMIUM_WASH, { ...LAUNDRY, isSuspended: true });
  await app.scanCode(code);

  await app.page.getByRole('tab', { name: 'Subscriptions' }).tap();

  await expect(app.getServiceCard('Laundry Plus')).toBeDisabled();
  await expect(app.getServiceCard('Laundry Plus')).toContainText('Suspended');
});
