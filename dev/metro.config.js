const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// By default Metro reads the app's source, which is outside this directory, without watching it.
config.watchFolders = [dirname(__dirname)];
// sql.js loads SQLite from a .wasm asset.
config.resolver.assetExts.push('wasm');
module.exports = config;
