const { createJestProjects } = require('./test/setup/createJestProjects');

module.exports = {
  testTimeout: 60_000,
  projects: createJestProjects('.test', { testPathIgnorePatterns: ['\\.integration\\.test\\.'] }),
};
