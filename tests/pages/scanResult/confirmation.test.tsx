import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import { pressButton, runAction, selectTab } from '../../support/actions';
import { createApiWithLastRedemption } from '../../support/factories';
import { renderConfirmSheet, renderScanResult } from '../../support/renderApp';

const REJECTION_TITLE = 'Not redeemable – ask the customer to contact support';
const RECENT_USE_WARNING = 'Confirm only if this is another use.';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function pressHardwareBack() {
  const newestListener = addBackListener.mock.lastCall?.[1];
  return runAction(() => newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));
}

test('shows the quantity and the balance before and after', async () => {
  await renderConfirmSheet();

  expect(screen.getByLabelText('Confirm redemption')).toHaveTextContent(
    /Premium car wash.*Quantity 1Remaining now2After1/,
  );
});

test('shows no balance for unlimited uses', async () => {
  await renderScanResult();
  await selectTab('Subscriptions');

  await pressButton('Wash Club');

  expect(screen.getByText('No limit on uses this period.')).toBeOnTheScreen();
  expect(screen.queryByText('Remaining now')).not.toBeOnTheScreen();
});

test.each([
  { ageMinutes: 9, expectedCount: 1 },
  { ageMinutes: 11, expectedCount: 0 },
])(
  'shows $expectedCount warnings for a redemption $ageMinutes minutes ago',
  async ({ ageMinutes, expectedCount }) => {
    const createdAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();

    await renderConfirmSheet({ api: createApiWithLastRedemption(createdAt) });

    expect(screen.queryAllByText(RECENT_USE_WARNING)).toHaveLength(expectedCount);
  },
);

describe('success', () => {
  test('shows a toast and the new balance', async () => {
    await renderConfirmSheet();

    await pressButton('Confirm');

    expect(screen.getByRole('alert', { name: 'Redeemed' })).toBeOnTheScreen();
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
    expect(screen.getByText('Redeemed by you at 14:32')).toBeOnTheScreen();
  });

  test('takes one lookup request and one redemption request', async () => {
    const { api } = await renderConfirmSheet();

    await pressButton('Confirm');

    expect(api.countRequests('GET /lookup')).toBe(1);
    expect(api.countRequests('POST /redemptions')).toBe(1);
  });

  test('makes one redemption for five taps on Confirm', async () => {
    const { api } = await renderConfirmSheet();
    const confirmButton = screen.getByRole('button', { name: 'Confirm' });

    await runAction(() => Array.from({ length: 5 }, () => fireEvent.press(confirmButton)));

    expect(api.countRequests('POST /redemptions')).toBe(1);
    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test('uses a new id for a deliberate second redemption', async () => {
    const { api } = await renderConfirmSheet();
    await pressButton('Confirm');
    await pressButton('Premium car wash');

    await pressButton('Confirm');

    expect(api.backend.getEntitlement('premium-wash').remainingUses).toBe(0);
  });

  test("stays Valid after a ticket's last use", async () => {
    await renderScanResult(SAMPLE_CODES.ticket);
    await pressButton('Express wash');

    await pressButton('Confirm');

    expect(screen.getByRole('status', { name: 'Valid' })).toBeOnTheScreen();
    expect(screen.queryByText(/Already used|Nothing to redeem/)).not.toBeOnTheScreen();
  });
});

describe('rejection', () => {
  beforeEach(async () => {
    const { api } = await renderScanResult(SAMPLE_CODES.lastUse);
    await pressButton('Premium car wash');
    api.backend.redeemEntitlement({ id: 'other-device', entitlementId: 'last-wash' });
    await pressButton('Confirm');
  });

  test('shows the reason and offers no retry', () => {
    expect(screen.getByRole('alert', { name: REJECTION_TITLE })).toHaveTextContent(
      /No uses are left/,
    );
    expect(screen.queryByRole('button', { name: /Confirm|Retry/ })).not.toBeOnTheScreen();
  });

  test('updates the card from the response', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Premium car wash' })).toBeDisabled();
  });
});

describe('dismissal', () => {
  test('sends nothing on Cancel', async () => {
    const { api } = await renderConfirmSheet();

    await pressButton('Cancel');

    expect(api.countRequests('POST /redemptions')).toBe(0);
    expect(screen.getByText('2 remaining')).toBeOnTheScreen();
  });

  test('closes only the sheet on the back button', async () => {
    await renderConfirmSheet();

    await pressHardwareBack();

    expect(screen.queryByText('Confirm redemption')).not.toBeOnTheScreen();
    expect(screen.getByText('Scan result')).toBeOnTheScreen();
  });

  test.each(['sheetBackdrop', 'sheetDrag'])(
    'closes the sheet on the gesture %s',
    async (testId) => {
      await renderConfirmSheet();

      await runAction(() =>
        fireGestureHandler(getByGestureTestId(testId), [{ translationY: 200 }]),
      );

      expect(screen.queryByText('Confirm redemption')).not.toBeOnTheScreen();
    },
  );

  test('disables the swipe-back gesture while the sheet is open', async () => {
    await renderConfirmSheet();

    const [scene] = screen.UNSAFE_root.findAll(
      (node) => node.props.descriptor?.route.name === 'ScanResult',
    );
    expect(scene?.props.descriptor.options.gestureEnabled).toBe(false);
  });

  test('is blocked while the request is in flight', async () => {
    const { api } = await renderConfirmSheet();
    api.delayNextResponse('POST /redemptions');
    await pressButton('Confirm');

    await pressHardwareBack();

    expect(screen.getByLabelText('Confirm')).toBeBusy();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});
