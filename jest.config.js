process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'expo',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
