import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { enterForeground, pressButton, runAction, selectTab } from '../support/actions';
import { renderConfirmSheet, renderSignedInApp } from '../support/renderApp';

function createApiWithRedemptions(entitlementIds: string[]) {
  const api = new FakeApi();
  entitlementIds.forEach((entitlementId, index) =>
    api.backend.redeemEntitlement({ id: `redemption-${index}`, entitlementId }),
  );
  return api;
}

async function renderRedemptions(api = createApiWithRedemptions(['coffee'])) {
  const app = await renderSignedInApp({ api });
  await selectTab('My redemptions');
  return app;
}

function pullToRefresh() {
  return runAction(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
}

test('shows the empty state', async () => {
  await renderRedemptions(new FakeApi());

  expect(screen.getByText('No redemptions yet today')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  const api = new FakeApi();
  api.delayNextResponse('GET /redemptions/today');

  await renderRedemptions(api);

  expect(screen.getByRole('progressbar', { name: 'Loading redemptions' })).toBeOnTheScreen();
});

test('lists a new redemption without a pull', async () => {
  await renderConfirmSheet();
  await pressButton('Confirm');
  await pressButton('Scan next');

  await selectTab('My redemptions');

  expect(screen.getByText('Premium car wash')).toBeOnTheScreen();
  expect(screen.getByText('Client •••482')).toBeOnTheScreen();
  expect(screen.getByText('14:32')).toBeOnTheScreen();
});

test('totals the day by status', async () => {
  const api = createApiWithRedemptions(['coffee', 'coffee', 'coffee', 'coffee', 'wax', 'wax']);
  api.backend.getRedemption('redemption-0').reversedAt = new Date().toISOString();

  await renderRedemptions(api);

  expect(screen.getByLabelText('Redeemed: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rejected: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reversed: 1')).toBeOnTheScreen();
});

test.each([
  { trigger: 'a pull', reloadList: pullToRefresh },
  { trigger: 'a return to the foreground', reloadList: enterForeground },
])('reloads on $trigger', async ({ reloadList }) => {
  const { api } = await renderRedemptions();
  api.backend.redeemEntitlement({ id: 'later', entitlementId: 'wash-club' });

  await reloadList();

  expect(screen.getByText('Wash Club')).toBeOnTheScreen();
});

test('keeps the list when a refresh fails', async () => {
  const { api } = await renderRedemptions();
  api.failNextRequest('GET /redemptions/today');

  await pullToRefresh();

  expect(screen.getByText('Couldn’t refresh the list')).toBeOnTheScreen();
  expect(screen.getByText('Coffee Monthly')).toBeOnTheScreen();
});

test('loads on Retry after a failure', async () => {
  const api = createApiWithRedemptions(['coffee']);
  api.failNextRequest('GET /redemptions/today');
  await renderRedemptions(api);

  await pressButton('Retry');

  expect(screen.getByText('Coffee Monthly')).toBeOnTheScreen();
});

test('clears the list on blur', async () => {
  const { store } = await renderRedemptions();

  await selectTab('Scanner');

  expect(store.getState().todayRedemptions.redemptions).toBeNull();
});

test('discards a response that arrives after blur', async () => {
  const api = createApiWithRedemptions(['coffee']);
  const releaseResponse = api.delayNextResponse('GET /redemptions/today');
  const { store } = await renderRedemptions(api);
  await selectTab('Scanner');

  await runAction(releaseResponse);

  expect(store.getState().todayRedemptions.redemptions).toBeNull();
});
