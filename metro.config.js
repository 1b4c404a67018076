const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the server's packages and stored photos.
const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'server'];

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/-]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
