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
    'expo-calendar',
    'expo-contacts',
    'expo-document-picker',
    'expo-haptics',
    'expo-image',
    'react-native-background-fetch',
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
const USER_INTERFACE_LIBRARIES = {
  regex: '^react(-native|-redux)?$',
  message: 'This layer is pure.',
};
const SELECTOR_FACTORIES = {
  regex: 'redux',
  importNames: ['createSelector', 'createSingleEntrySelector'],
  message: 'Define selectors in src/redux.',
};
const OTHER_SCREENS = {
  // Feature directories are capitalized; `components` is not.
  regex: '^(@/screens|(\\.\\./)+[A-Z]\\w*)/',
  caseSensitive: true,
  message: 'Move what two features share out of src/screens.',
};

/** A directory of src imports values only from its own line and the lines below it. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['forms'],
  ['redux'],
  ['services'],
  ['platform', 'theme'],
  ['text'],
  ['domain'],
];
const RELATIVE_LAYER_PATH = {
  regex: `^(\\.\\./)+(${LAYERS.flat()
    .filter(layer => layer !== 'components')
    .join('|')})(/|$)`,
  caseSensitive: true,
  message: 'Use @/ for an import that leaves its feature.',
};

function restrictHigherLayers(layer) {
  const layerIndex = LAYERS.findIndex(layers => layers.includes(layer));
  return LAYERS.slice(0, layerIndex)
    .flat()
    .map(higherLayer => ({
      regex: `^@/${higherLayer}(/|$)`,
      allowTypeImports: higherLayer !== 'screens',
      message: `src/${layer} must not import src/${higherLayer}.`,
    }));
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            DEVELOPMENT_CODE,
            ICON_INDEX,
            NATIVE_WINDOWS,
            RELATIVE_LAYER_PATH,
            ...patterns,
          ],
        },
      ],
    },
  };
}

function restrictLayer(layer, patterns = []) {
  return restrictImports(`src/${layer}/**`, [
    DEVICE_LIBRARIES,
    ...restrictHigherLayers(layer),
    ...patterns,
  ]);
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
  {
    files: ['src/**'],
    ignores: ['src/redux/cache/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(chunks|getChunkKey)$/]',
          message:
            'Outside src/redux/cache, use the methods of RecordCollection.',
        },
      ],
    },
  },
  LAYERS.flat().map(layer => restrictLayer(layer)),
  ['components', 'hooks'].map(layer =>
    restrictLayer(layer, [SELECTOR_FACTORIES]),
  ),
  restrictLayer('screens', [OTHER_SCREENS]),
  ['text', 'domain'].map(layer =>
    restrictLayer(layer, [USER_INTERFACE_LIBRARIES]),
  ),
  // The native date picker opens in the app's own sheet.
  restrictImports('src/platform/native/**', [
    ...restrictHigherLayers('components'),
    { group: ['@/redux/*'], message: 'An adapter has no access to the store.' },
  ]),
);
