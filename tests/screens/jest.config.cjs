const { availableParallelism } = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
/** Each worker has a connection pool, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;
const TRANSFORMED_PACKAGES =
  '@?react-native|@?expo|standard-navigation|supercluster|kdbush|@reduxjs|immer|react-redux|pretendard|@gorhom';

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/tests/screens'],
    testMatch: [`<rootDir>/tests/screens/${testPattern}`],
    preset: `jest-expo/${platform}`,
    testEnvironment: `${__dirname}/support/environment.cjs`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', `${__dirname}/support/native-mocks.ts`],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${ROOT_DIRECTORY}/mobile/babel.config.js`,
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
      '\\.mjs$': ['babel-jest', { configFile: `${ROOT_DIRECTORY}/mobile/babel.config.js` }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES}))`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/$1',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  globalSetup: `${__dirname}/support/global-setup.cjs`,
  globalTeardown: `${__dirname}/support/global-teardown.cjs`,
  // The acceptance checks run on both platforms, and the other states on one.
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', 'acceptance/*.test.{ts,tsx}'),
  ],
};
