import records from '../../../test/fixtures/storageVersion1.json';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createDatabase } from './database';
import { readLaunchRecords } from './launchRecords';
import { sessionSchema } from './schemas/session';

describe('storage of version 1', () => {
  const database = createDatabase(createFakeStorage(records));

  it('opens every launch record', async () => {
    expect(await readLaunchRecords(database, '2026-12-21')).toMatchObject({
      profile: { primaryDosha: 'pitta' },
      ritual: { intention: { body: 'Walk slowly.' } },
      drafts: [{ body: 'The first cup of' }],
      latestCheckin: { drift: 'vata' },
      techniqueProgress: [{ techniqueId: 'bhramari' }],
      breathSettings: { playsSounds: false },
      timerSettings: { durationMin: 20 },
      downloads: [{ status: 'done' }],
      episodePositions: { 'track-1': 42 },
    });
  });

  it('opens its sessions', async () => {
    const keys = await database.listKeys('session:');

    expect(await database.readRecords(keys, sessionSchema)).toMatchObject([
      { id: 'session-1' },
    ]);
  });
});
