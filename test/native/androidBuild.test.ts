import { version } from '../../package.json';
import { listPaths, readText } from './projectFiles';

const appBuildScript = readText('android/app/build.gradle');

describe('Gradle build', () => {
  it("sets the app's id and version", () => {
    expect(appBuildScript).toContain('applicationId "com.sandhya.app"');
    expect(appBuildScript).toContain(`versionName "${version}"`);
  });

  it('never signs a release with the debug key', () => {
    const signingConfigName = appBuildScript.match(
      /buildTypes \{[\s\S]*?release \{[^}]*signingConfigs\.(\w+)/,
    )?.[1];

    expect(signingConfigName).toBe('release');
  });

  it.each([
    'SANDHYA_KEYSTORE_PATH',
    'SANDHYA_KEYSTORE_PASSWORD',
    'SANDHYA_KEY_ALIAS',
    'SANDHYA_KEY_PASSWORD',
  ])('reads %s from the environment for release signing', variableName => {
    const releaseSigningConfig = appBuildScript.match(
      /signingConfigs \{[\s\S]*?release \{([^}]*)/,
    )?.[1];

    expect(releaseSigningConfig).toContain(`System.getenv("${variableName}")`);
  });

  it('checks the signing variables before a release build', () => {
    expect(appBuildScript).toMatch(
      /"preReleaseBuild".*dependsOn\(checkReleaseSigning\)/,
    );
  });

  it('minifies the release bundle', () => {
    expect(appBuildScript).toContain(
      'extraPackagerArgs = ["--minify", "true"]',
    );
  });

  it('packages the fonts from src/assets/fonts', () => {
    expect(appBuildScript).toContain('from(file("../../src/assets/fonts"))');
    expect(appBuildScript).toMatch(/"preBuild".*dependsOn\(syncFontAssets\)/);
  });

  it('packages the licence texts', () => {
    expect(appBuildScript).toContain(
      'assets.srcDir("../../src/assets/licences")',
    );
  });

  it("points at a Maven repository that contains notifee's core", () => {
    const repositoryPath = readText('android/build.gradle').match(
      /url "\$rootDir\/(.+)"/,
    )?.[1];

    expect(
      listPaths(`android/${repositoryPath}`, /app\/notifee\/core\/.*\.aar$/),
    ).toHaveLength(1);
  });

  it('enables edge-to-edge', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });
});
