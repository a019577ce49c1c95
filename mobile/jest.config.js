const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Workers inherit this, so that no result depends on the developer's time zone.
process.env.TZ = 'UTC';

const SERVER_TEST_PATTERN = '\\.server\\.test\\.tsx$';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // The Node build of axios, which can reach a server without XMLHttpRequest.
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transform: { '\\.mjs$': 'babel-jest' },
    // The preset's list, with two more packages that are published as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|d3-|@shopify/flash-list|'),
    ),
    clearMocks: true,
  };
}

/** Tests against canned responses. */
function createMockProject(platform) {
  return {
    ...createProject(platform),
    displayName: platform,
    testPathIgnorePatterns: ['/node_modules/', SERVER_TEST_PATTERN],
    setupFiles: ['<rootDir>/test/setupEnvironment.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupDevice.ts', '<rootDir>/test/setupMockApi.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createMockProject),
  // A file's first test also compiles the screens that it opens.
  testTimeout: 120_000,
};
