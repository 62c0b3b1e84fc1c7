const { availableParallelism } = require('node:os');

const BABEL_PACKAGES = ['react-native[^/]*', '@react-native[^/]*'];
const ESBUILD_PACKAGES = [
  'react-native-(gesture-handler|reanimated|screens|svg|toast-message|worklets)',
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
  clearMocks: true,
  // The default is one less than the core count, so one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A worker's heap grows with each whole-app file, and a large one misses Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '600MB',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/helpers/setupJest.ts',
  ],
  setupFilesAfterEnv: ['./test/helpers/failOnConsole.ts'],
  transform: {
    [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(js|tsx?)$`]:
      './test/helpers/libraryTransformer.js',
    '\\.m4a$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})/)`,
  ],
};
