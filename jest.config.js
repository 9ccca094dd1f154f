const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULES = ['uuid', 'quickselect', 'react-error-boundary', '@shopify/flash-list'];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: './tests/environment.js',
    setupFilesAfterEnv: ['./tests/setup.ts'],
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...otherPatterns,
    ],
  })),
};
