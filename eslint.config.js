import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test/**'];

// A layer imports only from the layers after it.
const MOBILE_LAYERS = ['app', 'features', 'sync', 'db', 'services', 'design'].map(
  (layer) => `mobile/src/${layer}`,
);

const IMPORT_ZONES = [
  ...MOBILE_LAYERS.slice(1).map((target, index) => ({
    target,
    from: MOBILE_LAYERS.slice(0, index + 1),
  })),
  { target: ['mobile/src', 'mobile/index.tsx'], from: ['mobile/dev', 'mobile/test', 'server'] },
  { target: 'server/src', from: ['server/dev', 'server/test', 'mobile'] },
  { target: 'core/src', from: ['server', 'mobile'] },
  { target: ['mobile/src', 'server/src', 'core/src'], from: ['core/test', 'e2e', 'bench'] },
];

const METHODS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((method) => ({ ...method, message: 'Hermes does not implement it.' }));

const SUBPATH_MESSAGE = 'Import by subpath; the package root adds every module to the bundle.';

export default defineConfig([
  globalIgnores(['**/output', '**/.expo', '**/migrations', 'mobile/android', 'mobile/ios']),
  expoConfig,
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc reports these errors, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}', 'mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['{core,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...METHODS_MISSING_IN_HERMES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: SUBPATH_MESSAGE },
            { name: 'lucide-react-native', message: SUBPATH_MESSAGE, allowTypeImports: true },
            {
              name: 'expo-file-system',
              allowImportNames: ['File', 'Directory', 'Paths'],
              message: 'The legacy functions throw at run time.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ reads no clock; take `now` or `today` as a parameter.',
        },
      ],
    },
  },
]);
