import { render } from '@testing-library/react-native';
import { getLocales, type Locale as DeviceLocale } from 'expo-localization';

import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { SAMPLE_CODES } from '../../dev/sampleCodes';
import { ACTIVE_OPERATOR } from '../../dev/testLogins';
import { App } from '../../src/App';
import * as storeModule from '../../src/redux/createStore';
import { advanceTime, pressButton, scanCode } from './actions';
import { fakeCamera, PERMISSIONS } from './fakeCamera';
import { setIsConnected } from './fakeNetwork';

const createStoreSpy = jest.spyOn(storeModule, 'createStore');

type Options = NonNullable<Parameters<typeof renderApp>[0]>;

export async function renderApp({
  api = new FakeApi(),
  storage = createMemoryStorage(),
  permission = PERMISSIONS.granted,
  deviceLanguage = 'en',
} = {}) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: deviceLanguage } as DeviceLocale]);
  fakeCamera.getPermission.mockResolvedValue(permission);
  fakeCamera.requestPermission.mockResolvedValue(permission);
  setIsConnected(api.isReachable);

  render(<App services={api.createServices(storage)} />);
  await advanceTime();

  const store: storeModule.AppStore = createStoreSpy.mock.results.at(-1)?.value;
  return { api, storage, store };
}

export async function renderSignedInApp({
  api = new FakeApi(),
  storage = createMemoryStorage(),
  ...options
}: Options = {}) {
  await api.createServices(storage).session.signIn(ACTIVE_OPERATOR);
  return renderApp({ api, storage, ...options });
}

export async function renderScanResult(code = SAMPLE_CODES.account, options?: Options) {
  const app = await renderSignedInApp(options);
  await scanCode(code);
  return app;
}

/** Opens the sheet for Premium car wash, which has 2 of 3 uses remaining. */
export async function renderConfirmSheet(options?: Options) {
  const app = await renderScanResult(SAMPLE_CODES.account, options);
  await pressButton('Premium car wash');
  return app;
}
