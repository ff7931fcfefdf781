const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// The backend's address is compiled into the app, and Metro would otherwise reuse the last one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
