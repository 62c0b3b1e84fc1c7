import { getIconTargets } from '../../scripts/icons/iconTargets';
import { darkTheme, lightTheme } from '../../src/theme/colors';
import { listPaths, readPngHeader, readText, readXml } from './projectFiles';

const ASSET_CATALOG = 'ios/Sandhya/Images.xcassets';
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

function readAssetContents(assetName: string) {
  return JSON.parse(readText(`${ASSET_CATALOG}/${assetName}/Contents.json`));
}

describe('icons', () => {
  it('are committed at every generated size', () => {
    const mismatchedTargets = getIconTargets().filter(
      ({ outputPath, sizePx }) => {
        const { width, height } = readPngHeader(outputPath);
        return width !== sizePx || height !== sizePx;
      },
    );

    expect(mismatchedTargets).toEqual([]);
  });

  it.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
    'are all listed in %s',
    assetName => {
      const directory = `${ASSET_CATALOG}/${assetName}`;
      const images: { filename: string }[] =
        readAssetContents(assetName).images;

      expect(
        images.map(({ filename }) => `${directory}/${filename}`).sort(),
      ).toEqual(listPaths(directory, /\.png$/));
    },
  );

  it.each(listPaths(ASSET_CATALOG, /appiconset\/.*\.png$/))(
    'have no alpha channel in %s',
    path => {
      expect(readPngHeader(path).hasAlpha).toBe(false);
    },
  );

  it.each(listPaths(ANDROID_MAIN_DIRECTORY, /ic_notification\.png$/))(
    'have an alpha channel in %s',
    path => {
      expect(readPngHeader(path).hasAlpha).toBe(true);
    },
  );

  it('exist for every reference in Android XML', () => {
    const references = listPaths(ANDROID_MAIN_DIRECTORY, /\.xml$/).flatMap(
      path => [
        ...readText(path).matchAll(/@(drawable|mipmap)\/((?:ic|launch)_\w+)/g),
      ],
    );
    const unresolvedReferences = references.filter(([, resourceType, name]) => {
      const pattern = new RegExp(`/${resourceType}-\\w+/${name}\\.png$`);
      return listPaths(ANDROID_MAIN_DIRECTORY, pattern).length === 0;
    });

    expect(references).not.toHaveLength(0);
    expect(unresolvedReferences).toEqual([]);
  });
});

describe('launch screen', () => {
  it.each([
    ['values', lightTheme.colors.background],
    ['values-night', darkTheme.colors.background],
  ])('has the theme background in Android %s', (directory, expectedColor) => {
    const colors = readXml(
      `${ANDROID_MAIN_DIRECTORY}/res/${directory}/colors.xml`,
    );
    const background = colors.children.find(
      color => color.attributes.name === 'app_background',
    );

    expect(background?.text).toBe(expectedColor);
  });

  it.each([
    ['light', 0, lightTheme.colors.background],
    ['dark', 1, darkTheme.colors.background],
  ])(
    'has the %s theme background on iOS',
    (_name, colorIndex, expectedColor) => {
      const { colors } = readAssetContents('LaunchBackground.colorset');
      const { red, green, blue } = colors[colorIndex].color.components;

      expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(expectedColor);
    },
  );
});
