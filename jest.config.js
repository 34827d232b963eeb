const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const RULES_TESTS = ['src/lib', 'src/store', 'plugins', 'scripts'].map(
  (folder) => `${folder}/**/*.test.js`,
);
const PHONE_TESTS = ['app', 'components', 'context', 'hooks', 'src/services', 'test'].map(
  (folder) => `${folder}/**/*.test.{js,jsx}`,
);

const fromRoot = (path) => `<rootDir>/${path}`;

const shared = {
  moduleNameMapper: { '^@/(.*)$': fromRoot('$1') },
  modulePathIgnorePatterns: ['build/', 'dist/'].map(fromRoot),
  setupFiles: [fromRoot('test/seed-properties.js')],
};

const rules = {
  ...shared,
  displayName: 'rules',
  testEnvironment: fromRoot('test/time-zone-environment.js'),
  testMatch: RULES_TESTS.map(fromRoot),
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // d3 ships only ES modules, so it joins the packages that the preset compiles.
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(d3-|internmap|'),
  ),
  testMatch: PHONE_TESTS.map(fromRoot),
  setupFilesAfterEnv: [fromRoot('test/setup-phone.js')],
});

// The phone projects inherit this zone, so that they give the same results on every computer.
process.env.TZ = 'UTC';

module.exports = {
  projects: [rules, phone('ios'), phone('android')],
  // The first render of a screen compiles React Native, which is slow on a cold cache.
  testTimeout: 60_000,
};
