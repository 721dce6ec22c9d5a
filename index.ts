import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import type { ReleaseSettings } from './app.config';
import App from './src/App';
import { createCrashReporter } from './src/services/device/crashReporter';
import { startDeviceServices } from './src/services/device/deviceServices';

const { apiUrl, hasFirebase } = Constants.expoConfig?.extra as ReleaseSettings;

const services = {
  crashReporter: createCrashReporter(hasFirebase),
  ...startDeviceServices(apiUrl),
};

registerRootComponent(() => createElement(App, { services, apiUrl }));
