const { createJestProjects } = require('./test/setup/createJestProjects');

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: createJestProjects('.test', { testPathIgnorePatterns: ['\\.integration\\.test\\.'] }),
};
