const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['assets', 'modules/database-driver/src', 'node_modules', 'src'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);
config.resolver.assetExts.push('woff2');
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.data([\\/].*)?$/].flat();

module.exports = config;
