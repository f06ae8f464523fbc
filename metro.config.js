const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite ships SQLite for the browser as WebAssembly.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so that the launch does not wait for the screens that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
