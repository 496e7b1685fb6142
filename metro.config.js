const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's own rem is 14, which would shrink a 48-point target to 42.
  inlineRem: 16,
  // Otherwise every bundle run edits tsconfig.json, which needs no help.
  disableTypeScriptGeneration: true,
});
