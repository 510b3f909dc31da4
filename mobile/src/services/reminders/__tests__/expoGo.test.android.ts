jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => true,
  // jest-expo has no mocks of Android's notification channel modules.
  requireNativeModule: () => ({
    addListener: () => ({ remove() {} }),
    getRegistrationInfoAsync: async () => null,
  }),
}));

// In Expo Go on Android, any use of the library's push token API throws, also during an import.
it('loads in Expo Go, where the library only warns about push notifications', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});

  expect(() => jest.requireActual('../nativeReminders.ts').createNativeReminders()).not.toThrow();
  expect(warnSpy).toHaveBeenCalledWith(
    expect.stringContaining('Local notifications remain available'),
  );
});
