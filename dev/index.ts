import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Appearance, Platform } from 'react-native';

import { App } from '../src/App';
import { createServices } from '../src/infrastructure/createServices';
import { deviceStorage } from '../src/infrastructure/deviceStorage';
import type { Services } from '../src/services/Services';
import { browserStorage, configureBarcodeDecoder } from './browserPreview';
import { FakeApi } from './fakeApi/FakeApi';

const DEV_SERVER_PORT = 8000;

const isBrowser = Platform.OS === 'web';

function getApiUrl(): string {
  const bundlerUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${new URL(bundlerUrl).hostname}:${DEV_SERVER_PORT}`
  );
}

function createDevServices(): Services {
  const storage = isBrowser ? browserStorage : deviceStorage;
  if (!process.env.EXPO_PUBLIC_USE_FAKE_API) {
    return createServices(storage, { baseURL: getApiUrl() });
  }
  const fakeApi = new FakeApi();
  // Lets a developer inject faults from the debugger's console.
  Object.assign(globalThis, { fakeApi });
  return fakeApi.createServices(storage);
}

if (isBrowser) {
  // react-native-web lacks this method, and a browser has no native controls to update.
  Appearance.setColorScheme = () => undefined;
  void configureBarcodeDecoder();
}
const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
