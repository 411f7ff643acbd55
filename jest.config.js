const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests in these directories render nothing, so they run once in Node instead of per platform.
const LOGIC_DIRECTORIES = ['domain', 'formatters', 'database', 'services', 'i18n'].map(
  (name) => `<rootDir>/src/${name}/`,
);

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Notifee's own Jest mock is an ES module.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@notifee|'),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.js'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
    testPathIgnorePatterns: LOGIC_DIRECTORIES,
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'logic',
      setupFiles: ['<rootDir>/test/setupPropertyTests.js'],
      testMatch: LOGIC_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
