const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['dev', 'node_modules', 'src'].map(directory =>
  path.resolve(__dirname, '../..', directory),
);
config.resolver.assetExts.push('pack');

module.exports = config;
