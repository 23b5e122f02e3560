const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList.push(
  new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
);
config.resolver.assetExts.push('pack');

module.exports = config;
