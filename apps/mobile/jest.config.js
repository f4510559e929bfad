// Libraries published as ES modules, which Jest has to compile.
const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@noble',
  'its-fine',
];

function project(platform) {
  const { watchPlugins, snapshotResolver, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.phone.test.ts?(x)'],
    // Work queued on these would be lost when a test goes back to real timers.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    cacheDirectory: '<rootDir>/../../.cache/jest',
    resolver: '<rootDir>/src/testing/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      '<rootDir>/src/testing/node-fetch.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/native-modules.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // One for each platform. Jest would use a single worker on two cores.
  maxWorkers: 2,
  // With an empty cache, the first test to launch the app waits while all of it is compiled.
  testTimeout: 300_000,
};
