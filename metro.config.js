const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

module.exports = mergeConfig(defaultConfig, {
  transformer: {
    getTransformOptions: async () => ({
      // Metro's import transform emits less code than Babel's, but it has no live
      // bindings. See "Bundle configuration" in docs/release.md.
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
    minifierConfig: {
      ...minifierConfig,
      compress: {
        ...minifierConfig.compress,
        passes: 3,
        drop_console: ['debug', 'info', 'log', 'warn'],
      },
    },
  },
});
