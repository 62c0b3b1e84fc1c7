import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../../package.json';
import licences from './licences.json';

const ROOT_DIRECTORY = join(__dirname, '../../..');

/** These packages publish no licence file that names a holder, so their author is credited. */
const AUTHOR_FILE_NAMES = {
  '@react-native-async-storage/async-storage': 'package.json',
  '@react-native/assets-registry': 'registry.js',
  '@react-native/js-polyfills': 'index.js',
  '@react-native/normalize-colors': 'index.js',
  '@react-native/virtualized-lists': 'index.js',
  'fast-base64-decode': 'package.json',
  'http-status-codes': 'package.json',
  'metro-runtime': 'src/polyfills/require.js.flow',
  'react-native-worklets': 'README.md',
};

const NON_NPM_NAMES = ['Poppins'];

const works = licences.flatMap(licence =>
  licence.works.flatMap(({ names, notices }) =>
    names.map(name => ({ name, notices, spdxId: licence.spdxId })),
  ),
);
const packages = works.filter(({ name }) => !NON_NPM_NAMES.includes(name));

function readPackageFile(name, fileName) {
  return readFileSync(
    join(ROOT_DIRECTORY, 'node_modules', name, fileName),
    'utf8',
  );
}

/** Each distinct copyright line, without addresses, markup or emoji. */
function readCopyrightNotices(name) {
  const fileName = readdirSync(join(ROOT_DIRECTORY, 'node_modules', name)).find(
    entryName => /^licen/i.test(entryName),
  );
  const matches = readPackageFile(name, fileName).matchAll(
    /Copyright (?:\(c\) |&copy; |(?=\d))(.*)/g,
  );
  const notices = [...matches].map(([, notice]) =>
    notice
      .replace(/ <.*| https:.*|[_[\]]| [\u{1F1E6}-\u{1F1FF}]+/gu, '')
      .replace('&ndash;', '-'),
  );
  return [...new Set(notices)];
}

describe('licences.json', () => {
  it('lists every runtime dependency', () => {
    expect(packages.map(({ name }) => name)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });

  it.each(packages)(
    'has the licence that $name declares',
    ({ name, spdxId }) => {
      expect(JSON.parse(readPackageFile(name, 'package.json')).license).toBe(
        spdxId,
      );
    },
  );

  it.each(packages.filter(({ name }) => !(name in AUTHOR_FILE_NAMES)))(
    'has every copyright notice of $name',
    ({ name, notices }) => {
      expect(notices).toEqual(readCopyrightNotices(name));
    },
  );

  it.each(packages.filter(({ name }) => name in AUTHOR_FILE_NAMES))(
    'credits the author of $name',
    ({ name, notices }) => {
      expect(readPackageFile(name, AUTHOR_FILE_NAMES[name])).toContain(
        notices[0],
      );
    },
  );

  it('has the copyright notice of Poppins', () => {
    const { notices } = works.find(({ name }) => name === 'Poppins');

    expect(
      readFileSync(
        join(ROOT_DIRECTORY, 'src/assets/licences/OFL-1.1.txt'),
        'utf8',
      ),
    ).toContain(`Copyright ${notices[0]}`);
  });
});
