const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// sql.js loads SQLite from a .wasm asset.
config.resolver.assetExts.push('wasm');
module.exports = config;
