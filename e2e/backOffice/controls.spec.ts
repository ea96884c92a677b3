import { expect, test } from './fixtures';
import { openPage, submitForm } from './steps';

test('a dialog can be confirmed after it was cancelled', async ({ backOffice, organisation }) => {
  const customer = await organisation.createCustomer();
  await organisation.issueAccountCode(customer);
  await openPage(backOffice, `/customers/${customer.id}`);
  const revokeButton = backOffice.getByRole('button', { name: 'Revoke', exact: true });
  await revokeButton.click();
  await backOffice.getByRole('button', { name: 'Cancel' }).click();
  await revokeButton.click();

  await backOffice.getByRole('button', { name: 'Revoke code' }).click();

  await expect(backOffice.getByRole('status')).toHaveText(
    'Code revoked. The balance is unchanged.',
  );
});

test('a half-typed expiry date stops the form', async ({ backOffice, organisation }) => {
  const customer = await organisation.createCustomer();
  await openPage(backOffice, `/customers/${customer.id}/codes/new`);
  await backOffice.getByLabel('Valid until').pressSequentially('0103');

  await backOffice.getByRole('button', { name: 'Issue code' }).click();

  await expect(backOffice.getByLabel('Valid until')).toBeFocused();
});

test('Copy key puts the key on the clipboard', async ({ backOffice, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPage(backOffice, '/api-keys/new');
  await submitForm(backOffice, { name: 'Web shop' });

  await backOffice.getByRole('button', { name: 'Copy key' }).click();

  await expect(backOffice.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await backOffice.evaluate(() => navigator.clipboard.readText())).toMatch(/^tikra_\w+$/);
});
