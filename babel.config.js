const { devDependencies } = require('./package.json');

module.exports = api => ({
  // Omits the check in every constructor that it was called with `new`.
  assumptions: { noClassCalls: true },
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Metro transforms imports itself (metro.config.js); Jest needs CommonJS from Babel.
        disableImportExportTransform: api.caller(
          caller => caller?.name === 'metro',
        ),
        // Without a version, Babel copies newer helpers into every module that uses them.
        enableBabelRuntime: devDependencies['@babel/runtime'],
      },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
});
