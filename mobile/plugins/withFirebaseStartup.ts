import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './insertCode.ts';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// expo-notifications links Firebase Messaging, which would register for a push token at launch.
const withoutPushRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });

/** The plugin of @react-native-firebase/app 26.4 finds no anchor for this call in SDK 58. */
const withFirebaseStartup: ConfigPlugin = (config) =>
  withLaunchCode(withoutPushRegistration(config), {
    tag: 'firebase-startup',
    code: '    FirebaseApp.configure()',
  });

export default withFirebaseStartup;
