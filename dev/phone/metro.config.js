const {mergeConfig} = require('@react-native/metro-config');

const appConfig = require('../../metro.config.js');

// A debug build always asks Metro for /index.bundle; this serves the dev entry point instead.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/(?<!dev\/phone)\/index\.(bundle|map)/, '/dev/phone/index.$1'),
  },
});
