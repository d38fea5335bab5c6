const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {validateReleaseSettings} = require('./scripts/validateReleaseSettings');

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Metro would otherwise watch the server's virtual environment and media.
  resolver: {blockList: [/\/\.(venv|data)\//]},
  transformer: {
    // Metro calls this once for each bundle, before it transforms any file.
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        validateReleaseSettings(__dirname, process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would break the design's 4-point spacing steps.
  inlineRem: 16,
});
