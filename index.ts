import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createServices } from './src/infrastructure/createServices';
import { deviceStorage } from './src/infrastructure/deviceStorage';

const baseURL = process.env.EXPO_PUBLIC_API_URL;
if (!baseURL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const services = createServices(deviceStorage, { baseURL });

registerRootComponent(() => createElement(App, { services }));
