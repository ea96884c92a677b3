import { screen } from '@testing-library/react-native';

import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import {
  advanceTime,
  confirmSignOut,
  pressButton,
  reconnectNetwork,
  scanCode,
  selectTab,
  submitSignIn,
} from '../../support/actions';
import { renderScanResult } from '../../support/renderApp';

const RECORDED_NOTICE = /was redeemed at 14:32/;

async function renderAfterLostResponse(code = SAMPLE_CODES.account) {
  const app = await renderScanResult(code);
  await pressButton(/ wash/);
  app.api.dropNextResponse('POST /redemptions');
  await pressButton('Confirm');
  return app;
}

async function returnToScanner() {
  await pressButton('Cancel');
  await pressButton('Scan next');
  await advanceTime(3_000);
}

describe.each(['ticket', 'lastUse'] as const)('a rescan after the last use of %s', (sample) => {
  const code = SAMPLE_CODES[sample];

  test('gives no next step that contradicts the notice', async () => {
    await renderAfterLostResponse(code);
    await returnToScanner();

    await scanCode(code);

    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText(/new code|to purchase/)).not.toBeOnTheScreen();
  });

  test('resolves the id on Check after its first query failed', async () => {
    const { api } = await renderAfterLostResponse(code);
    await returnToScanner();
    api.failNextRequest('GET /redemptions/{id}');
    await scanCode(code);

    await pressButton('Check');

    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
  });
});

describe('when the server ends the session', () => {
  test.each([
    { operatorId: 'operator-1', expectedCount: 1 },
    { operatorId: 'operator-2', expectedCount: 0 },
  ])(
    'shows $expectedCount notices after $operatorId signs in',
    async ({ operatorId, expectedCount }) => {
      const { api } = await renderAfterLostResponse();
      api.backend.accessTokens.clear();
      api.backend.refreshTokens.clear();
      await pressButton('Retry');
      api.backend.operator.id = operatorId;

      await submitSignIn();

      expect(screen.queryAllByText(RECORDED_NOTICE)).toHaveLength(expectedCount);
    },
  );

  test('restores an undismissed notice after sign-in', async () => {
    const { api } = await renderAfterLostResponse();
    await reconnectNetwork(api);
    api.refuseNextRequest('GET /me', 'NOT_AUTHORISED');
    await reconnectNetwork(api);

    await submitSignIn();

    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
  });
});

test('drops the id on sign-out', async () => {
  const { store } = await renderAfterLostResponse();
  await returnToScanner();

  await confirmSignOut();

  expect(store.getState().pendingRedemptions.byEntitlementId).toEqual({});
});

test('keeps the id when a retry is refused', async () => {
  const { api } = await renderAfterLostResponse();
  api.refuseNextRequest('POST /redemptions', 'TOO_MANY_ATTEMPTS');
  await pressButton('Retry');
  await pressButton('Cancel');
  await pressButton('Premium car wash');

  await pressButton('Confirm');

  expect(api.backend.redemptions).toHaveLength(1);
});

test('updates the balance on the next reconnection after a failed reload', async () => {
  const { api } = await renderAfterLostResponse();
  api.failNextRequest('GET /lookup');
  await reconnectNetwork(api);

  await reconnectNetwork(api);

  expect(screen.getByText('1 remaining')).toBeOnTheScreen();
});

test('resolves the id when My redemptions loads', async () => {
  await renderAfterLostResponse();
  await returnToScanner();

  await selectTab('My redemptions');

  expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
});
