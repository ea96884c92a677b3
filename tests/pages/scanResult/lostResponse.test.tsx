import { screen } from '@testing-library/react-native';

import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import {
  advanceTime,
  pressButton,
  reconnectNetwork,
  runAction,
  scanCode,
  selectTab,
} from '../../support/actions';
import { renderConfirmSheet, renderScanResult } from '../../support/renderApp';

const NETWORK_MESSAGE = 'No connection – redemption not recorded. Retry';
const RECORDED_NOTICE = 'Premium car wash for Client •••482 was redeemed at 14:32.';

async function renderAfterFault(fault: 'dropNextResponse' | 'failNextRequest') {
  const app = await renderConfirmSheet();
  app.api[fault]('POST /redemptions');
  await pressButton('Confirm');
  return app;
}

async function leaveScanResult() {
  await pressButton('Cancel');
  await pressButton('Scan next');
  await advanceTime(3_000);
}

describe('when the server commits and the response is lost', () => {
  test('charges once after Retry', async () => {
    const { api } = await renderAfterFault('dropNextResponse');

    await pressButton('Retry');

    expect(api.backend.redemptions).toHaveLength(1);
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test('charges once after Cancel and a second Confirm', async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    await pressButton('Cancel');
    await pressButton('Premium car wash');

    await pressButton('Confirm');

    expect(api.backend.redemptions).toHaveLength(1);
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test('charges once and reports the redemption after a rescan', async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    await leaveScanResult();

    await scanCode(SAMPLE_CODES.account);

    expect(api.backend.redemptions).toHaveLength(1);
    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test('reuses the id after a rescan that could not resolve it', async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    await leaveScanResult();
    api.failNextRequest('GET /redemptions/{id}');
    await scanCode(SAMPLE_CODES.account);
    await pressButton('Premium car wash');

    await pressButton('Confirm');

    expect(api.backend.redemptions).toHaveLength(1);
    expect(screen.getByRole('alert', { name: 'Redeemed' })).toBeOnTheScreen();
  });

  test('marks the card as unconfirmed after Cancel', async () => {
    await renderAfterFault('dropNextResponse');

    await pressButton('Cancel');

    expect(screen.getByText('Last attempt not confirmed')).toBeOnTheScreen();
  });

  test('replaces the sheet with the notice and the new balance on reconnection', async () => {
    const { api } = await renderAfterFault('dropNextResponse');

    await reconnectNetwork(api);

    expect(screen.queryByText(NETWORK_MESSAGE)).not.toBeOnTheScreen();
    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test("stays Valid on reconnection when it was a ticket's last use", async () => {
    const { api } = await renderScanResult(SAMPLE_CODES.ticket);
    await pressButton('Express wash');
    api.dropNextResponse('POST /redemptions');
    await pressButton('Confirm');

    await reconnectNetwork(api);

    expect(screen.getByRole('status', { name: 'Valid' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Express wash' })).toBeDisabled();
  });

  test('shows no notice when Retry completes before the query of the id', async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    const releaseQuery = api.delayNextResponse('GET /redemptions/{id}');
    await reconnectNetwork(api);
    await pressButton('Retry');

    await runAction(releaseQuery);

    expect(screen.queryByText(RECORDED_NOTICE)).not.toBeOnTheScreen();
  });

  test('shows Reversed when an administrator reverses it before Retry', async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    api.backend.redemptions[0]!.reversedAt = new Date().toISOString();

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Reversed/);
  });

  test('warns before sign-out', async () => {
    await renderAfterFault('dropNextResponse');
    await leaveScanResult();
    await selectTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText('1 redemption is not confirmed')).toBeOnTheScreen();
  });
});

describe('the notice of a recorded redemption', () => {
  beforeEach(async () => {
    const { api } = await renderAfterFault('dropNextResponse');
    await reconnectNetwork(api);
  });

  test('stays on the next screen', async () => {
    await pressButton('Scan next');

    expect(screen.getByText(RECORDED_NOTICE)).toBeOnTheScreen();
  });

  test('is removed by Dismiss', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(RECORDED_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('when the request does not reach the server', () => {
  test('does not resend it on reconnection', async () => {
    const { api } = await renderAfterFault('failNextRequest');

    await reconnectNetwork(api);

    expect(api.backend.redemptions).toHaveLength(0);
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    { elapsedMinutes: 9, expectedKeys: ['premium-wash'] },
    { elapsedMinutes: 11, expectedKeys: [] },
  ])(
    'keeps $expectedKeys pending after a 404 at $elapsedMinutes minutes',
    async ({ elapsedMinutes, expectedKeys }) => {
      const { api, store } = await renderAfterFault('failNextRequest');
      jest.setSystemTime(Date.now() + elapsedMinutes * 60_000);

      await reconnectNetwork(api);

      expect(Object.keys(store.getState().pendingRedemptions.byEntitlementId)).toEqual(
        expectedKeys,
      );
    },
  );
});

test('shows the network message after 10 s without a response', async () => {
  const { api } = await renderConfirmSheet();
  api.delayNextResponse('POST /redemptions');
  await pressButton('Confirm');

  await advanceTime(10_000);

  expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
});

test.each([
  { status: 502, data: '<html>Bad Gateway</html>' },
  { status: 500, data: { errorCode: 'INTERNAL_ERROR', message: 'Internal error' } },
  { status: 200, data: '<html>Wi-Fi login</html>' },
])('reuses the id after an indefinite response with status $status', async (response) => {
  const { api } = await renderConfirmSheet();
  api.replaceNextResponse('POST /redemptions', response);
  await pressButton('Confirm');
  await pressButton('Cancel');
  await pressButton('Premium car wash');

  await pressButton('Confirm');

  expect(api.backend.redemptions).toHaveLength(1);
});

test('drops the id after a definite refusal', async () => {
  const { api, store } = await renderConfirmSheet();
  api.refuseNextRequest('POST /redemptions', 'CONFLICT');

  await pressButton('Confirm');

  expect(screen.getByText('Redemption not recorded')).toBeOnTheScreen();
  expect(store.getState().pendingRedemptions.byEntitlementId).toEqual({});
});
