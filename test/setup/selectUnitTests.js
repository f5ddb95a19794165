module.exports = function selectUnitTests(testPaths) {
  return { filtered: testPaths.filter((path) => !path.includes('.integration.test.')).map((test) => ({ test })) };
};
