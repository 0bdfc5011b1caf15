import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-image',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    '**/platform/native',
  ],
  message: 'Use the interface in src/platform instead.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**', '**/testing/**'],
  message: 'Production code must not import development or test code.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB.',
};
const NATIVE_WINDOWS = {
  regex: '^react-native$',
  importNames: ['Alert', 'Modal'],
  message: 'It would show above the lock screen; use src/components instead.',
};

function restrictImports(
  files,
  forbiddenLayers,
  patterns = [DEVICE_LIBRARIES],
) {
  const layerPatterns = forbiddenLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    allowTypeImports: true,
    message:
      'Imports point one way: screens, hooks, redux, services, platform.',
  }));
  return {
    files: [files],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            DEVELOPMENT_CODE,
            ICON_INDEX,
            NATIVE_WINDOWS,
            ...patterns,
            ...layerPatterns,
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'server',
    'test-results',
    'src/services/api/generated.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*.js', '.prettierrc.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports('src/**', []),
  restrictImports('src/platform/native/**', ['screens', 'redux'], []),
  restrictImports('src/{components,hooks}/**', ['screens']),
  restrictImports('src/redux/**', ['screens', 'components', 'hooks']),
  restrictImports('src/services/**', [
    'screens',
    'components',
    'hooks',
    'redux',
  ]),
  restrictImports(
    'src/{domain,text}/**',
    ['screens', 'components', 'hooks', 'redux', 'services', 'platform'],
    [
      DEVICE_LIBRARIES,
      { regex: '^react(-native|-redux)?$', message: 'This layer is pure.' },
    ],
  ),
);
