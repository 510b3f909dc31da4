// Tests that need another time zone set TZ in a child process.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver.js',
    testMatch: [
      '<rootDir>/**/__tests__/*.test.{ts,tsx}',
      `<rootDir>/**/__tests__/*.test.${platform}.{ts,tsx}`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.+)$': require
        .resolve('lucide-react-native/icons/sun')
        .replace(/sun(\.\w+)$/, '$$1$1'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
