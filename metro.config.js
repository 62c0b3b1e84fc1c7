const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      // Metro's import transform emits less code than Babel's, but it has no live
      // bindings. See "Bundle configuration" in docs/release.md.
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
