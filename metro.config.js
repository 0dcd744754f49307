const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on the desktop as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
