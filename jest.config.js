// A fixed time zone with DST makes date tests independent of the host.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|uuid))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/recordings/'],
  testTimeout: 120000,
};
