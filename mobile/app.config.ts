import type { ExpoConfig } from 'expo/config';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/androidPermissions.ts';
import { FIREBASE_FILES, HAS_FIREBASE } from './plugins/firebaseFiles.ts';
import { DARK_COLORS, LIGHT_COLORS } from './src/design/tokens.ts';

// The development variant has its own id, so a build that accepts http cannot reach the stores.
const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'app.evenstep.dev' : 'app.evenstep';

const CAMERA_OPTIONS = {
  cameraPermission: 'Evenstep uses the camera to scan food barcodes and photograph your meals.',
  microphonePermission: false,
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // With Swift Package Manager, the symbol upload reads the plist from a path that Expo does not use.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseStartup.ts',
];

const FIREBASE_IOS_PROPERTIES = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

function readApiUrl(): string {
  const url = URL.parse(process.env.API_URL ?? '');
  if (url?.protocol === 'https:' || (IS_DEVELOPMENT && url?.protocol === 'http:')) return url.href;
  throw new Error(
    'API_URL must be an https URL, such as https://api.example.com. Only APP_VARIANT=development accepts http.',
  );
}

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Evenstep Dev' : 'Evenstep',
  slug: 'evenstep',
  scheme: 'evenstep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    usesAppleSignIn: true,
    googleServicesFile: FIREBASE_FILES.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    googleServicesFile: FIREBASE_FILES.android,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-font',
    'expo-image',
    // A right-to-left layout mirrors the body diagram's touch targets, but not its SVG drawing.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { ...CAMERA_OPTIONS, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...CAMERA_OPTIONS, photosPermission: 'Evenstep uses the photo you choose to log a meal.' },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: LIGHT_COLORS.primary,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.header,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_COLORS.header },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Evenstep reads your steps, sleep, heart rate variability, resting heart rate and weight, and saves them to your account to show beside your treatment.',
        // App Store Connect refuses an upload without this key, even for a read-only app.
        NSHealthUpdateUsageDescription: 'Evenstep never adds to or changes your Health data.',
      },
    ],
    'react-native-health-connect',
    [
      'expo-build-properties',
      // Health Connect needs API level 26.
      { android: { minSdkVersion: 26 }, ios: HAS_FIREBASE ? FIREBASE_IOS_PROPERTIES : {} },
    ],
    './plugins/withBackupExclusion.ts',
    './plugins/withHealthPrivacyRoute.ts',
    './plugins/withLegacyCameraStorage.ts',
    ...(HAS_FIREBASE ? FIREBASE_PLUGINS : []),
  ],
  extra: { apiUrl: readApiUrl(), hasFirebase: HAS_FIREBASE },
};

export default config;
