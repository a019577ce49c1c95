const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Workers inherit this, so that no result depends on the developer's time zone.
process.env.TZ = 'UTC';

const SERVER_TEST_PATTERN = '\\.server\\.test\\.tsx$';
const PLATFORMS = ['ios', 'android'];
const TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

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

/** Tests against the dev server and PostgreSQL. */
function createServerProject(platform) {
  return {
    ...createProject(platform),
    displayName: `${platform}-server`,
    testMatch: ['**/*.server.test.tsx'],
    globalSetup: '<rootDir>/test/server/globalSetup.ts',
    globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
    setupFilesAfterEnv: ['<rootDir>/test/setupDevice.ts', '<rootDir>/test/server/setup.ts'],
    // Real requests need real timers, so only `Date` is faked, and it keeps running.
    fakeTimers: { advanceTimers: true, doNotFake: TIMER_APIS },
  };
}

module.exports = {
  projects: [...PLATFORMS.map(createMockProject), ...PLATFORMS.map(createServerProject)],
  // A file's first test also compiles the screens that it opens.
  testTimeout: 120_000,
};
