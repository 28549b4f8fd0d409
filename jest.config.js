// Workers inherit this variable. The browser tests cover other time zones.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@expo',
  'expo',
];
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.app.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupAppTests.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.js', '!**/*.app.test.js'],
      transformIgnorePatterns,
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
