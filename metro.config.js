const { existsSync } = require('node:fs');
const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The phone model and the native references.
config.resolver.assetExts.push('bin');

// Once `npm run voices` has prepared native voices, they replace the app's empty set.
const voices = resolve(__dirname, process.env.VOICES_FOLDER ?? 'assets/voices', 'prepared-voices.js');
config.resolver.resolveRequest = (context, name, platform) =>
  name === './prepared-voices' && existsSync(voices)
    ? { type: 'sourceFile', filePath: voices }
    : context.resolveRequest(context, name, platform);

module.exports = config;
