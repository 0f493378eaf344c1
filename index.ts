import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { version } from './package.json';
import { App } from './src/App';
import { createI18n } from './src/localization/createI18n';
import type { AppServices } from './src/services/appServices';
import { defineBackgroundTask } from './src/services/device/backgroundTask';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createHttpClient } from './src/services/httpClient';
import { createSocketClient } from './src/services/socketClient';
import { refreshNotifications } from './src/store/notifications/refreshNotifications';

const services: AppServices = {
  ...createDeviceServices(),
  httpClient: createHttpClient(),
  socketClient: createSocketClient(),
  // Metro inlines this from .env.development or .env.production.
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || null,
  canChangeServer: true,
  allowsPlainHttp: __DEV__,
  appVersion: version,
};

defineBackgroundTask(() => refreshNotifications(services, createI18n()));
registerRootComponent(() => createElement(App, { services }));
