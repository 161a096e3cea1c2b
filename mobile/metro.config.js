const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's default of 14 would render every class 12.5% below its nominal size.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
