module.exports = function selectIntegrationTests(testPaths) {
  return { filtered: testPaths.filter((path) => path.includes('.integration.test.')).map((test) => ({ test })) };
};
