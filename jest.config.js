const { haste } = require('@react-native/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...haste, defaultPlatform: platform },
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
      '\\.(jsx|mjs)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|react-redux|immer|uuid|d3-|internmap))',
    ],
  };
}

// A zone with an offset, so that a test fails when local time and UTC are confused.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  testTimeout: 120000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{js,jsx}']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.jsx']),
  ],
};
