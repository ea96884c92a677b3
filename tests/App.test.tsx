import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { FakeApi } from '../dev/fakeApi/FakeApi';
import { createMemoryStorage } from '../dev/memoryStorage';
import { SAMPLE_CODES } from '../dev/sampleCodes';
import {
  confirmSignOut,
  enterForeground,
  pressButton,
  runAction,
  scanCode,
} from './support/actions';
import { CUSTOMER_DATA_PATTERN } from './support/factories';
import {
  renderApp,
  renderConfirmSheet,
  renderScanResult,
  renderSignedInApp,
} from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

describe('start', () => {
  test('keeps the splash screen until storage is read', async () => {
    await renderApp({
      storage: { ...createMemoryStorage(), getItem: () => new Promise(jest.fn()) },
    });

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('hides the splash screen without a delay', async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('keeps the session when the device is offline', async () => {
    const { api, storage } = await renderSignedInApp();
    screen.unmount();
    api.isReachable = false;

    await renderApp({ api, storage });

    expect(screen.getByText('Vilnius Central')).toBeOnTheScreen();
  });

  test('opens Sign-in when a storage read throws', async () => {
    const getItem = () => Promise.reject(new Error('Could not decrypt the value'));

    await renderApp({ storage: { ...createMemoryStorage(), getItem } });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('refreshes an expired token without interrupting a redemption', async () => {
    const { api } = await renderConfirmSheet();
    api.backend.accessTokens.clear();

    await pressButton('Confirm');

    expect(screen.getByText('1 remaining')).toBeOnTheScreen();
  });

  test('signs out with the reason on NOT_AUTHORISED', async () => {
    const { api } = await renderConfirmSheet();
    api.backend.operator.active = false;

    await pressButton('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Account disabled – contact your administrator',
    );
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('signs out with the reason when the refresh is refused', async () => {
    const { api } = await renderSignedInApp();
    api.backend.accessTokens.clear();
    api.backend.refreshTokens.clear();

    await scanCode(SAMPLE_CODES.account);

    expect(screen.getByRole('alert')).toHaveTextContent('Your session has ended. Sign in again.');
  });

  test("updates the operator's site on a return to the foreground", async () => {
    const { api } = await renderSignedInApp();
    api.backend.operator.site.name = 'Klaipėda Port';

    await enterForeground();

    expect(screen.getByText('Klaipėda Port')).toBeOnTheScreen();
  });

  test('holds no customer data after sign-out with a lookup in flight', async () => {
    const { api, store } = await renderSignedInApp();
    const releaseResponse = api.delayNextResponse('GET /lookup');
    await scanCode(SAMPLE_CODES.account);
    await confirmSignOut();

    await runAction(releaseResponse);

    expect(JSON.stringify(store.getState())).not.toMatch(CUSTOMER_DATA_PATTERN);
  });

  test('holds no customer data after the session ends with a redemption in flight', async () => {
    const { api, store } = await renderConfirmSheet();
    const releaseResponse = api.delayNextResponse('POST /redemptions');
    await pressButton('Confirm');
    api.backend.operator.active = false;
    await enterForeground();

    await runAction(releaseResponse);

    expect(JSON.stringify(store.getState())).not.toMatch(CUSTOMER_DATA_PATTERN);
  });

  test('persists only the session after a redemption', async () => {
    const storedItems = new Map();
    await renderConfirmSheet({ storage: createMemoryStorage(storedItems) });

    await pressButton('Confirm');

    expect([...storedItems.keys()]).toEqual([
      'session.token',
      'session.refreshToken',
      'session.operator',
    ]);
  });
});

describe('render error', () => {
  function renderWithInvalidTimestamp() {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const api = new FakeApi();
    api.backend.codes.get(SAMPLE_CODES.usedTicket)!.usedAt = 'not a timestamp';
    return renderScanResult(SAMPLE_CODES.usedTicket, { api });
  }

  test('returns to Scanner on Retry', async () => {
    await renderWithInvalidTimestamp();

    await pressButton('Retry');

    expect(screen.getByRole('tab', { name: 'Scanner' })).toBeSelected();
  });

  test('clears the lookup', async () => {
    const { store } = await renderWithInvalidTimestamp();

    expect(store.getState().lookup).toBeNull();
  });
});
