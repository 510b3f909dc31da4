import { createDevServices } from '../createDevServices.ts';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { hostUri: '192.0.2.10:8081' } },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

it('points a phone at the dev server on the computer that served the bundle', () => {
  expect(createDevServices().network.httpClient.defaults.baseURL).toBe('http://192.0.2.10:3000');
});
