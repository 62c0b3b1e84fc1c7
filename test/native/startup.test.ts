import { readText } from './projectFiles';

describe('iOS startup', () => {
  const appDelegate = readText('ios/Sandhya/AppDelegate.swift');

  it('loads the development entry in debug builds', () => {
    expect(appDelegate).toMatch(
      /#if DEBUG\s+.*forBundleRoot: "dev\/nativeEntry"\)\s+#else/,
    );
  });

  it('excludes user data from backup', () => {
    expect(appDelegate).toContain('excludeUserDataFromBackup()');
  });
});

describe('Android startup', () => {
  it('loads the development entry in debug builds', () => {
    expect(
      readText('android/app/src/main/java/com/sandhya/app/MainApplication.kt'),
    ).toContain('jsMainModulePath = "dev/nativeEntry"');
  });

  it('bundles index.js in release builds', () => {
    expect(readText('android/app/build.gradle')).toContain(
      'entryFile = file("../../index.js")',
    );
  });
});
