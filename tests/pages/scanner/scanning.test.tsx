import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import {
  advanceTime,
  emitScan,
  pressButton,
  pressControl,
  runAction,
  scanCode,
  selectTab,
  setConnection,
} from '../../support/actions';
import { fakeCamera } from '../../support/fakeCamera';
import { renderScanResult, renderSignedInApp } from '../../support/renderApp';

async function renderFailedLookup() {
  const app = await renderSignedInApp();
  app.api.refuseNextRequest('GET /lookup', 'INTERNAL_ERROR');
  await scanCode(SAMPLE_CODES.account);
  return app;
}

async function renderPendingLookup() {
  const app = await renderSignedInApp();
  const releaseResponse = app.api.delayNextResponse('GET /lookup');
  await scanCode(SAMPLE_CODES.account);
  return { ...app, releaseResponse };
}

describe('scan callbacks', () => {
  test('makes one lookup for 30 callbacks in one tick', async () => {
    const { api } = await renderSignedInApp();
    const codes = Array.from({ length: 30 }, (_, index) => `CODE-${index}`);

    await runAction(() => codes.forEach((code) => emitScan(code)));

    expect(api.countRequests('GET /lookup')).toBe(1);
  });

  test('makes no lookup while another tab is focused', async () => {
    const { api } = await renderSignedInApp();
    await selectTab('Settings');

    await scanCode(SAMPLE_CODES.account);

    expect(api.countRequests('GET /lookup')).toBe(0);
  });

  test('makes no lookup while Scan result is open', async () => {
    const { api } = await renderScanResult();

    await scanCode(SAMPLE_CODES.ticket);

    expect(api.countRequests('GET /lookup')).toBe(1);
  });

  test('prefers the raw value to the display value', async () => {
    await renderSignedInApp();

    await scanCode('display value', SAMPLE_CODES.account);

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  test.each([undefined, '', 'null'])('uses the display value when raw is %p', async (raw) => {
    await renderSignedInApp();

    await scanCode(SAMPLE_CODES.account, raw);

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });
});

describe('debounce', () => {
  test.each([
    { code: SAMPLE_CODES.account, elapsedMs: 2_500, expectedCount: 1 },
    { code: SAMPLE_CODES.account, elapsedMs: 3_000, expectedCount: 2 },
    { code: SAMPLE_CODES.ticket, elapsedMs: 0, expectedCount: 2 },
  ])(
    'has made $expectedCount lookups after $code is scanned $elapsedMs ms from the return to Scanner',
    async ({ code, elapsedMs, expectedCount }) => {
      const { api } = await renderScanResult(SAMPLE_CODES.account);
      await advanceTime(5_000);
      await pressButton('Scan next');
      await advanceTime(elapsedMs);

      await scanCode(code);

      expect(api.countRequests('GET /lookup')).toBe(expectedCount);
    },
  );

  test('ignores the same code directly after a timeout', async () => {
    const { api } = await renderPendingLookup();
    await advanceTime(10_000);

    await scanCode(SAMPLE_CODES.account);

    expect(api.countRequests('GET /lookup')).toBe(1);
  });
});

describe('during a lookup', () => {
  test('vibrates, pauses the camera and shows progress', async () => {
    await renderPendingLookup();

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(fakeCamera.pausePreview).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Checking the code…')).toBeOnTheScreen();
  });

  test('discards a response that arrives after a change of tab', async () => {
    const { store, releaseResponse } = await renderPendingLookup();
    await selectTab('Settings');

    await runAction(releaseResponse);

    expect(screen.queryByText('Scan result')).not.toBeOnTheScreen();
    expect(store.getState().lookup).toBeNull();
  });
});

describe('after a lookup that is not valid', () => {
  test('scans again after an unrecognised code', async () => {
    await renderScanResult('UNKNOWN-CODE');
    await pressButton('Scan next');

    await scanCode(SAMPLE_CODES.ticket);

    expect(screen.getByText('Client •••107')).toBeOnTheScreen();
  });

  test('scans again after a timeout', async () => {
    await renderPendingLookup();
    await advanceTime(10_000);

    await scanCode(SAMPLE_CODES.ticket);

    expect(screen.getByText('Client •••107')).toBeOnTheScreen();
  });

  test('scans again after a 500', async () => {
    await renderFailedLookup();

    await scanCode(SAMPLE_CODES.ticket);

    expect(screen.getByText('Client •••107')).toBeOnTheScreen();
  });

  test('resumes the camera after a failure', async () => {
    await renderFailedLookup();

    expect(fakeCamera.resumePreview).toHaveBeenCalledTimes(1);
  });

  test('does not display a failure as Unrecognised', async () => {
    await renderFailedLookup();

    expect(screen.getByRole('alert', { name: 'Couldn’t check the code' })).toBeOnTheScreen();
    expect(screen.queryByText('Unrecognised')).not.toBeOnTheScreen();
  });

  test('looks up the same code on Retry', async () => {
    await renderFailedLookup();

    await pressButton('Retry');

    expect(screen.getByText('Client •••482')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('shows the banner and no result', async () => {
    const { api } = await renderSignedInApp();
    await setConnection(api, false);

    await scanCode(SAMPLE_CODES.account);

    expect(screen.getByRole('alert', { name: 'You’re offline' })).toBeOnTheScreen();
    expect(screen.queryByText('Scan result')).not.toBeOnTheScreen();
  });

  test('looks up a code when the offline state is stale', async () => {
    const { api } = await renderSignedInApp();
    await setConnection(api, false);
    api.isReachable = true;

    await scanCode(SAMPLE_CODES.account);

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });
});

test('keeps the torch off until the camera is ready', async () => {
  await renderSignedInApp();

  await pressControl('switch', 'Torch');

  expect(fakeCamera.props.enableTorch).toBe(false);
});

test('turns on the torch', async () => {
  await renderSignedInApp();
  await runAction(() => fakeCamera.props.onCameraReady?.());

  await pressControl('switch', 'Torch');

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  expect(fakeCamera.props.enableTorch).toBe(true);
});
