const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The phone model and the native references.
config.resolver.assetExts.push('bin');

module.exports = config;
