const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish only ES modules, which Jest runs through Babel. */
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@neaps',
  'encoding-sniffer',
  'coordinate-format',
  'd3-',
  'internmap',
  'geolib',
  'gifted-charts-core',
  'nanoid',
  'quick-lru',
  'suncalc',
].join('|');

const commonOptions = {
  moduleNameMapper: {
    // The package exports only the "import" condition, which Jest's CommonJS resolver skips.
    '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js',
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { platform: 'ios' } }] },
};

const NODE_TEST_PATTERN = '<rootDir>/test/(prediction|pipeline|scripts|gpx|time|units|map-page)/';

function createPhoneProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    testMatch,
    testPathIgnorePatterns: [NODE_TEST_PATTERN, '<rootDir>/test/e2e/'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testRegex: `${NODE_TEST_PATTERN.slice(9)}.*\\.test\\.ts$`,
    },
    createPhoneProject('ios', ['<rootDir>/test/**/*.test.ts?(x)']),
    createPhoneProject('android', ['<rootDir>/test/{app,adapters}/**/*.test.ts?(x)']),
    {
      ...nodeOptions,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.ts',
    },
  ],
};
