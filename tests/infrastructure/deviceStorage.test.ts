import { setItemAsync } from 'expo-secure-store';

import { deviceStorage } from '../../src/infrastructure/deviceStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores a token for this device only', async () => {
  await deviceStorage.setItem('session.token', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session.token', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
