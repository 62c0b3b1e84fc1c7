const reactNativeConfig = require('@react-native/eslint-config/flat');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services', 'catalog'],
  ['domain'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

const TEST_FILES = ['**/*.test.*', 'test/**'];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('typescript-eslint').parser },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // Metro does not tree-shake, so a barrel import bundles the whole package.
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
        {
          name: '@tabler/icons-react-native',
          message: 'Import @tabler/icons-react-native/<IconName>.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      // Text outside a Text component renders in the browser but is an error on a phone.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './scripts'] },
            {
              target: [
                './src/*.*',
                './src/services/*.*',
                './src/!(services)/**',
              ],
              from: './src/services/native',
            },
          ],
        },
      ],
    },
  },
];
