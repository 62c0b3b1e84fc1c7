const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'uuid',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/helpers/setupJest.ts',
  ],
  transform: {
    '\\.m4a$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
