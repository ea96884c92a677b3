import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking, StatusBar } from 'react-native';

import { SAMPLE_CODES } from '../../../dev/sampleCodes';
import {
  enterForeground,
  fillField,
  pressButton,
  runAction,
  selectTab,
} from '../../support/actions';
import { fakeCamera, PERMISSIONS } from '../../support/fakeCamera';
import { renderSignedInApp } from '../../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('keeps the screen awake', async () => {
  await renderSignedInApp();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('uses a light status bar over the camera', async () => {
  await renderSignedInApp();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle).toBe('light-content');
});

test('requests UPC-A together with the three supported formats', async () => {
  await renderSignedInApp();

  expect(fakeCamera.props.barcodeScannerSettings).toEqual({
    barcodeTypes: ['qr', 'code128', 'ean13', 'upc_a'],
  });
});

test('unmounts the camera when another tab is focused', async () => {
  await renderSignedInApp();

  await selectTab('Settings');

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('explains the permission before requesting it', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.undetermined });

  expect(screen.getByText('Allow the camera to scan')).toBeOnTheScreen();
  expect(fakeCamera.requestPermission).not.toHaveBeenCalled();
});

test('starts the camera when the prompt is accepted', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.undetermined });
  fakeCamera.requestPermission.mockResolvedValue(PERMISSIONS.granted);

  await pressButton('Allow camera');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('does not open the OS settings when the prompt is declined', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.undetermined });
  fakeCamera.requestPermission.mockResolvedValue(PERMISSIONS.blocked);

  await pressButton('Allow camera');

  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('opens the OS settings when no prompt can be shown', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.blocked });

  await pressButton('Allow camera');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('starts the camera on return from the OS settings with the permission granted', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.blocked });
  fakeCamera.getPermission.mockResolvedValue(PERMISSIONS.granted);

  await enterForeground();

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('allows manual entry when the permission is denied permanently', async () => {
  await renderSignedInApp({ permission: PERMISSIONS.blocked });
  await pressButton('Enter code manually');
  await fillField('Customer code', SAMPLE_CODES.account);

  await pressButton('Check code');

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

describe('after a mount error', () => {
  beforeEach(async () => {
    await renderSignedInApp();
    await runAction(() => fakeCamera.props.onMountError?.({ message: 'Camera in use' }));
  });

  test('replaces the camera with an explanation', () => {
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  });

  test('remounts the camera on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});
