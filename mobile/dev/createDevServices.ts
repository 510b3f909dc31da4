import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type * as PhoneModule from '../src/services/createExpoServices.ts';
import type { Services } from '../src/services/Services.ts';
import type * as BrowserModule from './browser/createBrowserServices.ts';
import { createDevBilling } from './standIns/devBilling.ts';
import { createDevHealthStore } from './standIns/devHealthStore.ts';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that served the bundle, unless a variable names another. */
function getApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEV_SERVER_PORT}`;
}

/* eslint-disable @typescript-eslint/no-require-imports -- each module fails to load on the other platform. */
function createPlatformServices(): PhoneModule.ExpoServices {
  if (Platform.OS === 'web') {
    const { createBrowserServices } =
      require('./browser/createBrowserServices.ts') as typeof BrowserModule;
    // Browser tests start the server on a free port and store its address here.
    return createBrowserServices(localStorage.getItem('apiUrl') ?? getApiUrl(location.hostname));
  }
  const { createExpoServices } =
    require('../src/services/createExpoServices.ts') as typeof PhoneModule;
  return createExpoServices(getApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname));
}

export function createDevServices(): Services {
  const platformServices = createPlatformServices();
  return {
    ...platformServices,
    billing: createDevBilling(platformServices),
    healthStore: createDevHealthStore(platformServices),
    crashReporter: { recordError: (error) => console.error(error) },
  };
}
