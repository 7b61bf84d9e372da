const { projects } = require('../../../jest.config');

const nodeProject = projects.find(({ displayName }) => displayName === 'node');

/** Runs the acceptance checks in Node, where the Detox driver sends their steps to a device. */
module.exports = {
  ...nodeProject,
  displayName: 'detox',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
  globals: { IS_DETOX_RUN: true },
  // Every test file listens on SERVER_PORT.
  maxWorkers: 1,
  testTimeout: 300_000,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  testEnvironment: 'detox/runners/jest/testEnvironment',
  reporters: ['detox/runners/jest/reporter'],
};
