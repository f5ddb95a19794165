const { createJestProjects } = require('./test/setup/createJestProjects');

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/servers/jestGlobalSetup.ts',
  globalTeardown: '<rootDir>/test/servers/jestGlobalTeardown.ts',
  filter: '<rootDir>/test/setup/selectIntegrationTests.js',
  projects: createJestProjects('.test'),
};
