const { createJestProjects } = require('./test/setup/createJestProjects');

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  // Jest keys its transform cache on the projects, so both configurations have the same ones and differ in `filter`.
  filter: '<rootDir>/test/setup/selectUnitTests.js',
  projects: createJestProjects('.test'),
};
