import { launchStore } from '../../../test/helpers/launchStore';
import { getStoredRecord } from '../../../test/helpers/storedRecords';
import { launchAndPlayTrack, MEDITATION } from '../../../test/helpers/tracks';
import { getItem } from '../../catalog/queries';
import { selectIsTaught } from '../selectors/breath';
import {
  acknowledgeCautions,
  beginBreathSession,
  completeTeaching,
  updateBreathSettings,
} from './breath';

const dirga = getItem('technique', 'dirga');

describe('completeTeaching', () => {
  it('keeps the first taughtAt when the steps are reviewed', async () => {
    const { store, services } = await launchStore();
    await store.dispatch(completeTeaching('dirga'));
    jest.advanceTimersByTime(60000);

    await store.dispatch(completeTeaching('dirga'));

    expect(getStoredRecord(services, 'techniqueProgress')).toEqual([
      {
        techniqueId: 'dirga',
        taughtAt: '2026-12-21T07:40:00.000Z',
        cautionsAcknowledgedAt: null,
      },
    ]);
  });

  it('keeps the progress of other techniques', async () => {
    const { store } = await launchStore();
    await store.dispatch(completeTeaching('dirga'));

    await store.dispatch(completeTeaching('bhramari'));

    expect(selectIsTaught(store.getState(), dirga)).toBe(true);
  });

  it('leaves the technique untaught when the write fails', async () => {
    const { store, services } = await launchStore();
    services.storage.failsWrites = true;

    await expect(store.dispatch(completeTeaching('dirga'))).rejects.toThrow();

    expect(selectIsTaught(store.getState(), dirga)).toBe(false);
  });
});

describe.each([
  ['kapalabhati', 'bhastrika'],
  ['bhastrika', 'kapalabhati'],
])('beginBreathSession for %s', (techniqueId, otherTechniqueId) => {
  const technique = getItem('technique', techniqueId);

  it('throws when it is taught but its cautions are not acknowledged', async () => {
    const { store } = await launchStore();
    await store.dispatch(completeTeaching(techniqueId));

    expect(() => store.dispatch(beginBreathSession(technique))).toThrow(
      'cautionsAcknowledgedAt',
    );
  });

  it(`throws when only the cautions of ${otherTechniqueId} are acknowledged`, async () => {
    const { store } = await launchStore();
    await store.dispatch(acknowledgeCautions(otherTechniqueId));

    expect(() => store.dispatch(beginBreathSession(technique))).toThrow(
      'cautionsAcknowledgedAt',
    );
  });

  it('returns a session once its cautions are acknowledged', async () => {
    const { store } = await launchStore();
    await store.dispatch(acknowledgeCautions(techniqueId));

    expect(store.dispatch(beginBreathSession(technique))).toMatchObject({
      kind: 'breath',
      contentId: techniqueId,
    });
  });
});

describe('beginBreathSession', () => {
  it('stops a track that is playing', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 5);

    store.dispatch(beginBreathSession(dirga));

    expect(services.audioPlayer.channels.size).toBe(0);
  });
});

describe('updateBreathSettings', () => {
  it('restores the settings at the next launch', async () => {
    const settings = {
      includesHolds: true,
      playsSounds: false,
      playsHaptics: false,
      roundCountsByTechniqueId: { dirga: 25 },
    };
    const { store, services } = await launchStore();
    await store.dispatch(updateBreathSettings(settings));

    const { store: nextStore } = await launchStore(undefined, services);

    expect(nextStore.getState().breath.settings).toEqual(settings);
  });
});
