const ESBUILD_TRANSFORMER = '<rootDir>/test/jest/esbuild-transformer.js';

// Jest loads CommonJS, so a package that ships only ES modules must be listed here.
const ES_MODULE_PACKAGES = [
  '@nodable/entities',
  '@op-engineering/op-sqlite',
  'anynum',
  'cookie',
  'd3-hierarchy',
  'fast-check',
  'fractional-indexing',
  'graphile-worker',
  'kysely',
  'lucide-react-native',
  'marked',
  'nanoid',
  'strnum',
  'xml-naming',
].join('|');

// Name prefixes of the packages that need Expo's Babel preset (Flow, JSX, worklets).
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
].join('|');

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{apps,benchmark,dev,packages,test}/**/*.test.ts'],
  transform: { '\\.(m?js|tsx?)$': ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES})/)`],
};

function createMobileProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/jest/mobile-environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest/mobile-setup.js'],
    moduleNameMapper: { '^@op-engineering/op-sqlite$': '<rootDir>/test/jest/op-sqlite.js' },
    // This entry takes priority over the preset's Babel entry.
    transform: {
      [`/apps/server/src/|/node_modules/(${ES_MODULE_PACKAGES})/.*\\.js$|\\.mjs$`]:
        ESBUILD_TRANSFORMER,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${REACT_NATIVE_PACKAGES}|(${ES_MODULE_PACKAGES})/))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a test file transforms the routes, which takes long on a cold cache.
  testTimeout: 120_000,
  // Each screen test file leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    nodeProject,
    createMobileProject('ios', ['<rootDir>/{apps,dev,test}/**/*.test.tsx']),
    createMobileProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
  ],
};
