import { fonts } from '../../src/theme/typography';
import { readPlist } from './projectFiles';

describe('Info.plist', () => {
  const infoPlist = readPlist('ios/Sandhya/Info.plist');

  it.each([
    ['CFBundleDisplayName', 'Sandhya'],
    ['UIBackgroundModes', ['audio']],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
    ['NSAppTransportSecurity.NSAllowsArbitraryLoads', false],
    ['UILaunchScreen.UIColorName', 'LaunchBackground'],
    ['UILaunchScreen.UIImageName', 'LaunchMark'],
  ])('sets %s to %j', (keyPath, expected) => {
    expect(infoPlist).toHaveProperty(keyPath, expected);
  });

  it('registers every font of the theme', () => {
    const fileNames = Object.values(fonts).map(name => `${name}.ttf`);

    expect(infoPlist.UIAppFonts).toEqual(fileNames.sort());
  });

  it('adopts the scene lifecycle', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  it('has only the purpose string that react-native-share requires', () => {
    const purposeKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(purposeKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  const privacyManifest = readPlist('ios/Sandhya/PrivacyInfo.xcprivacy');

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['FileTimestamp', 'C617.1'],
    ['UserDefaults', 'CA92.1'],
    ['SystemBootTime', '35F9.1'],
    ['DiskSpace', 'E174.1'],
  ])('declares the %s reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
