const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without `module`, Metro takes jsonc-parser's UMD build, whose imports it cannot follow, and the app fails at launch.
// It would also bundle React Hook Form twice.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// React Native's own import transform, which Jest runs too, gives 0.2 MB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
