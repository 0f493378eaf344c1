import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { version } from './package.json';
import { App } from './src/App';
import type { AppServices } from './src/services/appServices';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createHttpClient } from './src/services/httpClient';
import { createSocketClient } from './src/services/socketClient';

const services: AppServices = {
  ...createDeviceServices(),
  httpClient: createHttpClient(),
  socketClient: createSocketClient(),
  // Metro inlines this from .env.development or .env.production.
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || null,
  canChangeServer: true,
  appVersion: version,
};

registerRootComponent(() => createElement(App, { services }));
