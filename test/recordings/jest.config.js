const baseConfig = require('../../jest.config');

if (!process.env.RECORDINGS_DIR) {
  throw new Error(
    'RECORDINGS_DIR must be the path of the data set; see docs/testing.md',
  );
}

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/recordings/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
};
