import { findElements, listPaths, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');

function getPermissionNames(mergeRule: 'merge' | 'remove') {
  return findElements(manifest, 'uses-permission')
    .filter(
      ({ attributes }) => (attributes['tools:node'] ?? 'merge') === mergeRule,
    )
    .map(({ attributes }) =>
      attributes['android:name'].replace('android.permission.', ''),
    )
    .sort();
}

describe('AndroidManifest.xml', () => {
  it('requests only the permissions in use', () => {
    expect(getPermissionNames('merge')).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  it('removes the unused permissions that libraries merge', () => {
    expect(getPermissionNames('remove')).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares the media playback service', () => {
    const [service] = findElements(application, 'service');
    const [action] = findElements(service, 'action');

    expect(service.attributes).toEqual({
      'android:name': 'com.brentvatne.exoplayer.VideoPlaybackService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    });
    expect(action.attributes['android:name']).toBe(
      'androidx.media3.session.MediaSessionService',
    );
  });

  it('locks the activity to portrait', () => {
    const [activity] = findElements(application, 'activity');

    expect(activity.attributes['android:screenOrientation']).toBe('portrait');
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application.attributes['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it('disables backup', () => {
    expect(application.attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('Android resources', () => {
  it.each(['cloud-backup', 'device-transfer'])(
    'exclude app storage from %s',
    sectionName => {
      const rules = readXml(
        `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      );
      const [section] = findElements(rules, sectionName);

      expect(
        findElements(section, 'exclude').map(rule => rule.attributes.domain),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );

  it.each(listPaths(`${MAIN_DIRECTORY}/res`, /\.xml$/))(
    'are well-formed in %s',
    path => {
      expect(() => readXml(path)).not.toThrow();
    },
  );
});
