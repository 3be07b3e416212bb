const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Otherwise the preset replaces fetch, Request and Response with stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone ahead of UTC exposes dates that are wrongly converted through UTC.
process.env.TZ = 'Europe/Paris';

const UNCOMPILED_PACKAGES = ['@backpackapp-io', '@gorhom', 'supercluster', 'kdbush'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Their compiled builds load every React Native module, including ones that Jest lacks.
    '^(@gorhom/bottom-sheet|@backpackapp-io/react-native-toast)$': '<rootDir>/node_modules/$1/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  testTimeout: 60_000,
};
