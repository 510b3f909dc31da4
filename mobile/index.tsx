import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App.tsx';
import { createNativeBilling } from './src/services/billing/nativeBilling.ts';
import { createNativeCrashReporter } from './src/services/crashReporter/nativeCrashReporter.ts';
import { createExpoServices } from './src/services/createExpoServices.ts';
import { createNativeHealthStore } from './src/services/healthStore/nativeHealthStore';
import type { Services } from './src/services/Services.ts';

const { apiUrl, hasFirebase } = Constants.expoConfig?.extra ?? {};

const services: Services = {
  crashReporter: createNativeCrashReporter({ hasFirebase }),
  billing: createNativeBilling(),
  healthStore: createNativeHealthStore(),
  ...createExpoServices(apiUrl),
};

registerRootComponent(() => <App services={services} />);
