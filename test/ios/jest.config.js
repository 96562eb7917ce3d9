const { transformIgnorePatterns } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/ios'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/ios/globalSetup.ts',
  transform: { '\\.(ts|m?js)$': 'babel-jest' },
  transformIgnorePatterns,
};
