// These publish ES modules or React Native source, which Jest must compile.
const COMPILED =
  'expo|@expo|react-native|@react-native|@react-navigation|standard-navigation|@reduxjs|immer|react-redux';

function phone(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED})`, '/node_modules/@react-native/babel-preset/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/utils/testing/phoneSetup.ts'],
  };
}

// The first test of a file also waits for React Native to be compiled.
module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000, maxWorkers: 2 };
