const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes an iOS release build write a source map, as an Android one does by default. Without it, Hermes puts its debug
 * information into the bytecode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
};
