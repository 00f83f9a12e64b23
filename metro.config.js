const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output has tens of thousands of files that Metro need not watch.
config.resolver.blockList = [/\/server\/target\//].concat(
  config.resolver.blockList,
);

module.exports = config;
