import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import licences from '../../src/screens/settings/licences.json';
import { findForbiddenModules } from './forbiddenModules';
import {
  findUnbundledPackages,
  findUncreditedPackages,
} from './packageCredits';

const MAX_BYTECODE_BYTES = 4_000_000;
const MAX_ASSET_BYTES = 7_000_000;
const FONT_DIRECTORY = 'src/assets/fonts';
const LICENCE_DIRECTORY = 'src/assets/licences';
/** Excludes the works that are not npm packages, such as the font. */
const CREDITED_PACKAGE_NAMES = licences
  .flatMap(({ works }) => works.flatMap(work => work.names))
  .filter(name => existsSync(join('node_modules', name)));
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermesc',
);

function bundleJavaScript(platform: string, outputDirectory: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'true',
    '--bundle-output': join(outputDirectory, 'main.js'),
    '--sourcemap-output': join(outputDirectory, 'main.js.map'),
    '--assets-dest': outputDirectory,
  };
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...Object.entries(options).flat(),
  ]);
}

function compileBytecode(outputDirectory: string): void {
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    join(outputDirectory, 'main.hbc'),
    join(outputDirectory, 'main.js'),
  ]);
}

function listBundledModules(outputDirectory: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(join(outputDirectory, 'main.js.map'), 'utf8'),
  );
  return sourceMap.sources.map(sourcePath =>
    relative('.', sourcePath).replaceAll('\\', '/'),
  );
}

function checkModules(platform: string, modulePaths: string[]): void {
  const forbiddenModules = findForbiddenModules(modulePaths);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle must not contain ${forbiddenModules.join(', ')}`,
    );
  }
  const uncreditedNames = findUncreditedPackages(
    modulePaths,
    CREDITED_PACKAGE_NAMES,
  );
  if (uncreditedNames.length > 0) {
    throw new Error(
      `licences.json must list ${uncreditedNames.join(', ')}, which the ${platform} bundle contains`,
    );
  }
}

function sumAssetBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.startsWith('main.'))
    .reduce(
      (total, entry) =>
        total + statSync(join(entry.parentPath, entry.name)).size,
      0,
    );
}

function checkSize(
  name: string,
  byteCount: number,
  maxByteCount: number,
): void {
  const isWithinBudget = byteCount <= maxByteCount;
  console.log(
    `${name}: ${(byteCount / 1e6).toFixed(2)} MB, ${isWithinBudget ? 'within' : 'OVER'} the budget of ${maxByteCount / 1e6} MB`,
  );
  if (!isWithinBudget) {
    process.exitCode = 1;
  }
}

const allModulePaths: string[] = [];
for (const platform of ['ios', 'android']) {
  const outputDirectory = join('build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, outputDirectory);
  const modulePaths = listBundledModules(outputDirectory);
  checkModules(platform, modulePaths);
  allModulePaths.push(...modulePaths);
  compileBytecode(outputDirectory);
  checkSize(
    `${platform} bytecode`,
    statSync(join(outputDirectory, 'main.hbc')).size,
    MAX_BYTECODE_BYTES,
  );
  checkSize(
    `${platform} assets and fonts`,
    sumAssetBytes(outputDirectory) +
      sumAssetBytes(FONT_DIRECTORY) +
      sumAssetBytes(LICENCE_DIRECTORY),
    MAX_ASSET_BYTES,
  );
}

const unbundledNames = findUnbundledPackages(
  allModulePaths,
  CREDITED_PACKAGE_NAMES,
);
if (unbundledNames.length > 0) {
  throw new Error(
    `licences.json must not list ${unbundledNames.join(', ')}, which neither bundle contains`,
  );
}
