import {
  findUnbundledPackages,
  findUncreditedPackages,
} from './packageCredits';

it.each([
  ['node_modules/immer/dist/immer.js', ['immer']],
  ['node_modules/@babel/runtime/helpers/get.js', ['@babel/runtime']],
  ['node_modules/react/node_modules/scheduler/index.js', ['scheduler']],
  ['node_modules/react/index.js', []],
  ['src/App.tsx', []],
])('with only react credited, %s gives %j', (modulePath, expectedNames) => {
  expect(findUncreditedPackages([modulePath], ['react'])).toEqual(
    expectedNames,
  );
});

it('names a package once', () => {
  const modulePaths = ['node_modules/uuid/v4.js', 'node_modules/uuid/rng.js'];

  expect(findUncreditedPackages(modulePaths, [])).toEqual(['uuid']);
});

it('finds a credited package that owns no bundled module', () => {
  expect(
    findUnbundledPackages(['node_modules/react/index.js'], ['react', 'jest']),
  ).toEqual(['jest']);
});
