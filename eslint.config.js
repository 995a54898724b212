const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A feature may import only the features before it.
const FEATURE_ORDER = [
  'auth',
  'moderation',
  'location',
  'chat',
  'posts',
  'notifications',
  'map',
  'nearby',
  'explore',
  'business',
  'circles',
  'compose',
  'settings',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const forbidImports = (target, sources) => sources.map((from) => ({ target, from }));

const layerZones = [
  ...forbidImports(['./src', './App.tsx', './index.ts'], ['./dev', './test', './e2e']),
  ...forbidImports('./src/core', ['./src/components', './src/platform', './src/services']),
  ...forbidImports('./src/components', ['./src/services']),
  ...forbidImports('./src/services', ['./src/components']),
  ...forbidImports(
    ['./src/core', './src/i18n', './src/components', './src/platform', './src/services'],
    ['./src/features', './src/navigation'],
  ),
  ...forbidImports('./src/features', ['./src/navigation', './src/platform/native']),
];

const featureZones = FEATURE_ORDER.flatMap((feature, index) => [
  {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...FEATURE_ORDER.slice(0, index).map((name) => `./${name}/index.ts`)],
    message:
      "Import only a lower feature's index.ts (see FEATURE_ORDER), or navigate by route name.",
  },
]);

const DEVICE_PACKAGES = [
  '@react-native-community/datetimepicker',
  'expo-calendar',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-secure-store',
  'react-native-alert-notification',
  'react-native-maps',
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/*.generated.ts', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // tsc checks these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        ...DEVICE_PACKAGES.map((name) => ({ name, message: 'Use useAdapters() instead.' })),
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 2 MB. Import lucide-react-native/icons/NAME instead.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright's fixtures take a callback named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
