const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The preview's bundle inlines the app config, so a cached module would keep a previous API_URL.
config.cacheVersion = process.env.API_URL ?? config.cacheVersion;

module.exports = withNativeWind(config, {
  input: '../../mobile/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
