import { HAS_FIREBASE } from './plugins/firebaseFiles.ts';

const UNLINKED = { platforms: { android: null, ios: null } };

// Crashlytics adds an Xcode build phase that fails without a service file.
export default {
  dependencies: HAS_FIREBASE
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
