import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.evenstep';

const config: ExpoConfig = {
  name: 'Evenstep',
  slug: 'evenstep',
  scheme: 'evenstep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: ['expo-router', 'expo-sqlite', ['expo-secure-store', { faceIDPermission: false }]],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
