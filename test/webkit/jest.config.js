module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/webkit/*.suite.ts'],
  testTimeout: 60_000,
  // Each suite starts a browser and a display server.
  maxWorkers: 2,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
