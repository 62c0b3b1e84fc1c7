import { findForbiddenModules } from './forbiddenModules';

it.each([
  'dev/fakes/fakeBilling.ts',
  'media/podcast/episode.m4a',
  'node_modules/react-native-web/dist/index.js',
])('forbids %s', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([modulePath]);
});

it("allows the app and a library's own dev directory", () => {
  expect(
    findForbiddenModules([
      'src/App.tsx',
      'node_modules/react-native/dev/index.js',
    ]),
  ).toEqual([]);
});
