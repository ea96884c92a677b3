import { PREMIUM_WASH } from '../support/catalogue';
import type { Customer, Entitlement } from '../support/Organisation';
import { startReplicaServer } from '../support/serverProcesses';
import { StaffApi } from '../support/StaffApi';
import { test as base, expect } from './fixtures';
import { signIn } from './steps';

const test = base.extend<{ customer: Customer; entitlement: Entitlement }>({
  customer: async ({ organisation }, provide) => provide(await organisation.createCustomer()),
  entitlement: async ({ organisation, customer }, provide) =>
    provide(await organisation.createEntitlement(customer, PREMIUM_WASH)),
});

test('a redemption on another server process appears without a reload', async ({
  backOffice,
  replicaServer,
  operator,
  customer,
  entitlement,
}) => {
  const staffApi = await StaffApi.signIn(operator, replicaServer.url);
  await expect(backOffice.getByText('Live', { exact: true })).toBeVisible();

  await staffApi.redeemEntitlement(entitlement);

  await expect(backOffice.getByRole('row', { name: customer.externalId })).toContainText(
    'Redeemed',
  );
});

test('a reversal through the integration API updates its row', async ({
  backOffice,
  organisation,
  staffApi,
  customer,
  entitlement,
}) => {
  const row = backOffice.getByRole('row', { name: customer.externalId });
  const redemptionId = await staffApi.redeemEntitlement(entitlement);
  await expect(row).toContainText('Redeemed');

  await organisation.reverseRedemption(redemptionId);

  await expect(row).toContainText('Reversed');
});

test('the page reconnects after a restart and shows what it missed', async ({
  page,
  administrator,
  replicaServer,
  staffApi,
  customer,
  entitlement,
}) => {
  await signIn(page, administrator, { serverUrl: replicaServer.url });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await replicaServer.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await staffApi.redeemEntitlement(entitlement);

  const restartedServer = await startReplicaServer(Number(new URL(replicaServer.url).port));

  try {
    await expect(page.getByRole('row', { name: customer.externalId })).toBeVisible();
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
  } finally {
    await restartedServer.stop();
  }
});

test('an update keeps the keyboard focus', async ({
  backOffice,
  staffApi,
  customer,
  entitlement,
}) => {
  const link = backOffice.getByRole('link', { name: 'See all' });
  await link.focus();

  await staffApi.redeemEntitlement(entitlement);

  await expect(backOffice.getByRole('row', { name: customer.externalId })).toBeVisible();
  await expect(link).toBeFocused();
});

test('signing out in another tab returns the Overview to Sign-in', async ({
  backOffice,
  context,
}) => {
  await expect(backOffice.getByText('Live', { exact: true })).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/back-office/sites');

  await otherTab.getByRole('button', { name: 'Sign out' }).click();

  await expect(backOffice).toHaveURL('/back-office/sign-in');
});
