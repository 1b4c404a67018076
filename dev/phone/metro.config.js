const {mergeConfig} = require('@react-native/metro-config');

const appConfig = require('../../metro.config');

// A debug build requests index.bundle. This server answers with the entry in
// this directory, so that switching to the fake unit needs no native rebuild.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/phone/index.'),
  },
});
