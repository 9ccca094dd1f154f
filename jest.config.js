const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULES = ['uuid', 'quickselect', 'react-error-boundary', '@shopify/flash-list'];

const ON_BOTH_PHONES = ['tests/phone/*.test.ts', 'tests/journeys/acceptance.ts'];
const ON_ONE_PHONE = ['tests/journeys/*.ts', '{app,components,hooks}/**/*.test.ts?(x)'];

const PLAIN_TYPESCRIPT = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

// Jest's sandbox makes each use of a global slow, unless it is handed to the module.
const sandboxInjectedGlobals = [
  'Array',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
  'Error',
  'Boolean',
];

const inRoot = (pattern) => `<rootDir>/${pattern}`;

const phone = (platform, tests) => ({
  displayName: platform,
  sandboxInjectedGlobals,
  preset: `jest-expo/${platform}`,
  testMatch: tests.map(inRoot),
  testEnvironment: './tests/environment.js',
  setupFilesAfterEnv: ['./tests/setup.ts'],
  transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...otherPatterns],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // A worker ends with up to 2 GB to free, which can take longer than the default half second.
  workerGracefulExitTimeout: 5000,
  testSequencer: './tests/sequencer.js',
  projects: [
    {
      displayName: 'node',
      sandboxInjectedGlobals,
      testMatch: ['services/**/*.test.ts', 'tests/*.test.ts'].map(inRoot),
      transform: { '\\.[jt]s$': ['babel-jest', PLAIN_TYPESCRIPT] },
      transformIgnorePatterns: ['/node_modules/(?!quickselect)'],
      moduleNameMapper: { '^@/(.*)': inRoot('$1') },
    },
    phone('ios', [...ON_BOTH_PHONES, ...ON_ONE_PHONE]),
    phone('android', ON_BOTH_PHONES),
  ],
};
