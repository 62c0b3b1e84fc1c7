import { posix } from 'node:path';
import { version } from '../../package.json';
import { parsePbxproj } from './parsePbxproj';
import { listPaths, readText } from './projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  files: string[];
  fileRef: string;
  buildSettings: Record<string, string>;
}

const source = readText('ios/Sandhya.xcodeproj/project.pbxproj');
const { objects } = parsePbxproj(source) as {
  objects: Record<string, ProjectObject>;
};

function findObjects(isa: string) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function resolvePath(objectId: string): string {
  const groupId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  return groupId
    ? posix.join(resolvePath(groupId), objects[objectId].path ?? '')
    : 'ios';
}

function getBuildPhasePaths(isa: string) {
  return findObjects(isa)
    .flatMap(buildPhase => buildPhase.files)
    .map(buildFileId => resolvePath(objects[buildFileId].fileRef))
    .sort();
}

function getTargetSettings(configurationName: string) {
  return findObjects('XCBuildConfiguration').find(
    ({ name, buildSettings }) =>
      name === configurationName && buildSettings.PRODUCT_NAME === 'Sandhya',
  )?.buildSettings;
}

describe('project.pbxproj', () => {
  it('defines every object that it references', () => {
    const referencedIds = new Set(source.match(/\b[0-9A-F]{24}\b/g));

    expect(referencedIds).toEqual(new Set(Object.keys(objects)));
  });

  it('compiles every native source file', () => {
    expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(
      listPaths('ios/Sandhya', /\.(swift|mm?)$/),
    );
  });

  it('bundles the asset catalog, the privacy manifest, every font and the licence texts', () => {
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual([
      'ios/Sandhya/Images.xcassets',
      'ios/Sandhya/PrivacyInfo.xcprivacy',
      ...listPaths('src/assets/fonts', /\.ttf$/),
      'src/assets/licences',
    ]);
  });

  it.each(['Debug', 'Release'])(
    "sets the app's id and version in %s",
    configurationName => {
      expect(getTargetSettings(configurationName)).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'com.sandhya.app',
        MARKETING_VERSION: version,
      });
    },
  );

  it('bundles the development entry only in Debug', () => {
    expect(getTargetSettings('Debug')).toHaveProperty(
      'ENTRY_FILE',
      'dev/nativeEntry.tsx',
    );
    expect(getTargetSettings('Release')).not.toHaveProperty('ENTRY_FILE');
  });

  it('minifies the release bundle', () => {
    expect(getTargetSettings('Release')).toHaveProperty(
      'EXTRA_PACKAGER_ARGS',
      '--minify true',
    );
  });

  it('moves debug information from the release bytecode to a source map', () => {
    expect(getTargetSettings('Release')).toHaveProperty(
      'SOURCEMAP_FILE',
      '$(DERIVED_FILE_DIR)/main.jsbundle.map',
    );
  });
});
