const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/webdav/*.suite.ts'],
  testTimeout: 300_000,
};
