const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise watch the server's virtual environment and media.
  resolver: {blockList: [/\/\.(venv|data)\//]},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would break the design's 4-point spacing steps.
  inlineRem: 16,
});
