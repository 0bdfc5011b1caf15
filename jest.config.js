process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@shopify',
  '@reduxjs',
  'expo',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest cannot resolve the wildcards in its `exports`.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    // Its React Native version calls a native module.
    '^lib0/webcrypto$': require.resolve('lib0/webcrypto'),
    // Metro also resolves these to their sources, whose worklets the Babel plugin can compile.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
