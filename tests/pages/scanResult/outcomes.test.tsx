import { screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { FakeApi } from '../../../dev/fakeApi/FakeApi';
import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import { lightColors } from '../../../src/theme/colors';
import { pressButton, selectTab } from '../../support/actions';
import {
  createApiWithEntitlement,
  createApiWithLastRedemption,
  CUSTOMER_DATA_PATTERN,
} from '../../support/factories';
import { renderScanResult } from '../../support/renderApp';

describe('outcome', () => {
  test.each([
    { sample: 'usedTicket', title: 'Already used', hint: 'Ask the customer for a new code.' },
    { sample: 'expiredTicket', title: 'Expired', hint: 'Direct the customer to purchase.' },
    { sample: 'expiredAccount', title: 'Expired', hint: 'Ask the customer for a new code.' },
    { sample: 'revoked', title: 'Unrecognised', hint: /contact your administrator/ },
  ] as const)('shows $title and the next step for $sample', async ({ sample, title, hint }) => {
    await renderScanResult(SAMPLE_CODES[sample]);

    expect(screen.getByRole('status', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  test('shows when and where a ticket was used', async () => {
    await renderScanResult(SAMPLE_CODES.usedTicket);

    expect(screen.getByText('8 Jan 2027, 14:32')).toBeOnTheScreen();
    expect(screen.getByText('Kaunas North')).toBeOnTheScreen();
  });

  test('shows the date on which a code expired', async () => {
    await renderScanResult(SAMPLE_CODES.expiredTicket);

    expect(screen.getByText('8 Jan 2027')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    await renderScanResult();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Valid\nClient •••482',
    );
  });

  test.each([
    { sample: 'account', expectedHaptic: 'success' },
    { sample: 'notYetValid', expectedHaptic: 'warning' },
    { sample: 'usedTicket', expectedHaptic: 'warning' },
    { sample: 'revoked', expectedHaptic: 'error' },
  ] as const)(
    'plays the $expectedHaptic haptic for $sample',
    async ({ sample, expectedHaptic }) => {
      await renderScanResult(SAMPLE_CODES[sample]);

      expect(jest.mocked(notificationAsync).mock.calls).toEqual([[expectedHaptic]]);
    },
  );
});

describe('entitlements', () => {
  test('counts only redeemable entitlements in a tab', async () => {
    await renderScanResult();

    expect(screen.getByRole('tab', { name: 'One-time' })).toHaveTextContent('One-time2');
  });

  test('opens Subscriptions when no one-time service is redeemable', async () => {
    const api = createApiWithEntitlement({ rejectionCode: 'EXPIRED' });
    api.backend.getEntitlement('vacuum').rejectionCode = 'EXPIRED';

    await renderScanResult(SAMPLE_CODES.account, { api });

    expect(screen.getByRole('tab', { name: 'Subscriptions' })).toBeSelected();
  });

  test.each([
    { name: 'Wash Club', expectedBalance: /Unlimited/ },
    { name: 'Coffee Monthly', expectedBalance: /12 left this period/ },
  ])('shows the balance of the subscription $name', async ({ name, expectedBalance }) => {
    await renderScanResult();

    await selectTab('Subscriptions');

    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedBalance);
  });

  test.each([
    { rejectionCode: 'EXHAUSTED', expectedReason: /Used up/ },
    { rejectionCode: 'EXPIRED', expectedReason: /Expired/ },
    { rejectionCode: 'SUSPENDED', expectedReason: /Suspended/ },
    { rejectionCode: 'NOT_YET_VALID', expectedReason: /Not yet valid/ },
  ] as const)(
    'disables a card with $rejectionCode and gives the reason',
    async ({ rejectionCode, expectedReason }) => {
      await renderScanResult(SAMPLE_CODES.account, {
        api: createApiWithEntitlement({ rejectionCode }),
      });

      const card = screen.getByRole('button', { name: 'Premium car wash' });
      expect(card).toBeDisabled();
      expect(card).toHaveTextContent(expectedReason);
    },
  );

  test('does not recompute redeemability from the device clock', async () => {
    const api = createApiWithEntitlement({ validUntil: '2020-01-01T00:00:00Z' });

    await renderScanResult(SAMPLE_CODES.account, { api });

    expect(screen.getByRole('button', { name: 'Premium car wash' })).toBeEnabled();
  });

  test("marks a ticket's own entitlement", async () => {
    await renderScanResult(SAMPLE_CODES.ticket);

    expect(screen.getByRole('button', { name: 'Express wash' })).toHaveTextContent(/This ticket/);
  });

  test('explains an empty tab', async () => {
    await renderScanResult(SAMPLE_CODES.ticket);

    await selectTab('Subscriptions');

    expect(screen.getByText('No subscriptions')).toBeOnTheScreen();
  });

  test.each([
    { rejectionCode: 'EXHAUSTED', expectedStep: /Direct the customer to purchase/ },
    { rejectionCode: 'SUSPENDED', expectedStep: /contact support/ },
    { rejectionCode: 'NOT_YET_VALID', expectedStep: /come back when the service starts/ },
  ] as const)(
    'gives a next step when the only entitlement is $rejectionCode',
    async ({ rejectionCode, expectedStep }) => {
      const api = new FakeApi();
      api.backend.getEntitlement('last-wash').rejectionCode = rejectionCode;

      await renderScanResult(SAMPLE_CODES.lastUse, { api });

      expect(screen.getByRole('alert', { name: 'Nothing to redeem' })).toHaveTextContent(
        expectedStep,
      );
    },
  );

  test("shows a last redemption from today in the site's time zone", async () => {
    const api = createApiWithLastRedemption('2027-01-08T22:00:00Z');

    await renderScanResult(SAMPLE_CODES.account, { api });

    expect(screen.getByText('Redeemed at 00:00, Kaunas North')).toBeOnTheScreen();
  });

  test('omits a last redemption from yesterday', async () => {
    const api = createApiWithLastRedemption('2027-01-08T21:59:59Z');

    await renderScanResult(SAMPLE_CODES.account, { api });

    expect(screen.getByRole('button', { name: 'Premium car wash' })).not.toHaveTextContent(
      /Redeemed/,
    );
  });
});

test.each(['Scan next', 'Back'])(
  'holds no customer data after leaving with %s',
  async (buttonName) => {
    const { store } = await renderScanResult(SAMPLE_CODES.account);
    await pressButton('Premium car wash');
    await pressButton('Confirm');

    await pressButton(buttonName);

    expect(JSON.stringify(store.getState())).not.toMatch(CUSTOMER_DATA_PATTERN);
    expect(screen.queryByText(/Premium car wash/)).not.toBeOnTheScreen();
  },
);

test('plays a heavy impact for an expired code', async () => {
  await renderScanResult(SAMPLE_CODES.expiredTicket);

  expect(impactAsync).toHaveBeenLastCalledWith('heavy');
});

test("shows another operator's redemption as a warning", async () => {
  const api = createApiWithLastRedemption('2027-01-09T12:00:00Z');

  await renderScanResult(SAMPLE_CODES.account, { api });

  expect(screen.getByText(/Kaunas North/)).toHaveStyle({ color: lightColors.warning });
});
