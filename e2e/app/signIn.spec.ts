import { expect, test } from './support/fixtures';

test(
  'a fresh installation offers sign-in and no sign-up',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { page } = await openApp();

    await expect(page.getByRole('button').filter({ hasText: /\S/ })).toHaveText(['Sign in']);
    await expect(page.getByRole('link')).toHaveCount(0);
    await expect(page.getByText(/sign.?up|register|create|forgot|reset/i)).toHaveCount(0);
    await expect(page.getByText('Ask your administrator')).toBeVisible();
  },
);

test(
  'correct credentials open the Scanner tab',
  { tag: '@acceptance' },
  async ({ openApp, operator }) => {
    const app = await openApp();

    await app.submitCredentials(operator);

    await expect(app.page.getByRole('tab', { selected: true })).toHaveText('Scanner');
    await expect(app.getText('Point at the customer’s code')).toBeVisible();
  },
);

test(
  'a disabled account is referred to the administrator',
  { tag: '@acceptance' },
  async ({ openApp, organisation }) => {
    const disabledOperator = await organisation.createOperator({ active: false });
    const app = await openApp();

    await app.submitCredentials(disabledOperator);

    await expect(app.getText('Account disabled – contact your administrator')).toBeVisible();
  },
);

test('a wrong password is refused', async ({ openApp, operator }) => {
  const app = await openApp();

  await app.submitCredentials({ login: operator.login, password: 'wrong-password' });

  await expect(app.getText('Wrong credentials')).toBeVisible();
});
