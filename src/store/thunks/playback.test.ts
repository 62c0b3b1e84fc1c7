import { createLifetimeProfile } from '../../../dev/scenarios/profile';
import { launchStore } from '../../../test/helpers/launchStore';
import {
  advanceSeconds,
  emitTrackEvent,
  EPISODE,
  getTrackChannel,
  launchAndPlayTrack,
  LOCKED_MEDITATION,
  MEDITATION,
  playTrack,
} from '../../../test/helpers/tracks';
import { selectNowPlayingTrackId, selectPlayback } from '../selectors/playback';
import {
  closeTrackPlayer,
  pauseTrack,
  skipTrack,
  stopLockedTrack,
  stopTrack,
} from './playback';
import { updateProfile } from './profile';
import { startTimer } from './startTimer';
import { startTrack } from './startTrack';

describe('startTrack', () => {
  it('plays with lock-screen controls', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 0);

    expect(getTrackChannel(services)).toMatchObject({
      isPlaying: true,
      nowPlaying: { title: 'Still Water' },
    });
  });

  it('leaves a playback in progress at its position', async () => {
    const { store } = await launchAndPlayTrack(MEDITATION, 20);

    store.dispatch(startTrack(MEDITATION));

    expect(selectPlayback(store.getState()).positionSec).toBe(20);
  });

  it('loads only the second of two tracks that start together', async () => {
    const { store, services } = await launchStore();

    store.dispatch(startTrack(EPISODE));
    store.dispatch(startTrack(MEDITATION));
    await advanceSeconds(0);

    expect(services.audioPlayer.playCalls).toHaveLength(1);
    expect(getTrackChannel(services).nowPlaying.title).toBe('Still Water');
  });

  it('ignores a locked track', async () => {
    const { services } = await launchAndPlayTrack(LOCKED_MEDITATION, 0);

    expect(getTrackChannel(services)).toBeUndefined();
  });
});

describe('a track and the timer', () => {
  it('plays only the track when it starts second', async () => {
    const { store, services } = await launchStore();
    store.dispatch(startTimer());

    await playTrack(store, MEDITATION, 5);

    expect([...services.audioPlayer.channels.keys()]).toEqual(['track']);
    expect(selectPlayback(store.getState()).positionSec).toBe(5);
  });

  it('plays only the timer when it starts second', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 5);

    store.dispatch(startTimer());
    await advanceSeconds(5);

    expect(getTrackChannel(services)).toBeUndefined();
    expect(services.backgroundTimer.isRunning).toBe(true);
  });
});

describe('pauseTrack', () => {
  it('keeps a track silent that had not loaded yet', async () => {
    const { store, services } = await launchStore();

    store.dispatch(startTrack(MEDITATION));
    store.dispatch(pauseTrack());
    await advanceSeconds(1);

    expect(getTrackChannel(services).isPlaying).toBe(false);
  });

  it('releases the background timer', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 1);

    store.dispatch(pauseTrack());

    expect(services.backgroundTimer.isRunning).toBe(false);
  });
});

describe('skipTrack', () => {
  it.each([
    [15, 25],
    [-15, 0],
  ])('moves by %d s from 10 s to %d s', async (offsetSec, expectedSec) => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 10);

    store.dispatch(skipTrack(offsetSec));

    expect(getTrackChannel(services).positionSec).toBe(expectedSec);
  });

  it('ends the track when it passes the end', async () => {
    const { store } = await launchAndPlayTrack(EPISODE, 90);

    store.dispatch(skipTrack(15));

    expect(selectPlayback(store.getState()).status).toBe('ended');
  });
});

describe('stopTrack', () => {
  it('releases the audio and the background timer before it returns', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 1);

    store.dispatch(stopTrack());

    expect(getTrackChannel(services)).toBeUndefined();
    expect(services.backgroundTimer.isRunning).toBe(false);
  });

  it('cancels a load in progress', async () => {
    const { store, services } = await launchStore();

    store.dispatch(startTrack(MEDITATION));
    store.dispatch(stopTrack());
    await advanceSeconds(1);

    expect(getTrackChannel(services)).toBeUndefined();
  });
});

describe('stopLockedTrack', () => {
  it.each([
    ['stops a locked track', LOCKED_MEDITATION, null],
    ['keeps a free track', MEDITATION, 'still-water'],
  ])('%s after a refund', async (_name, track, expectedId) => {
    const { store } = await launchAndPlayTrack(track, 1, {
      records: { profile: createLifetimeProfile() },
    });
    await store.dispatch(updateProfile({ lifetimeUnlocked: false }));

    store.dispatch(stopLockedTrack());

    expect(selectNowPlayingTrackId(store.getState())).toBe(expectedId);
  });
});

describe('closeTrackPlayer', () => {
  it.each([
    ['discards a stream that failed at once', 0, null],
    ['keeps a stream that failed part-way', 30, 'still-water'],
  ])('%s', async (_name, playedSec, expectedId) => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, playedSec);
    await emitTrackEvent(services, { type: 'failed' });

    store.dispatch(closeTrackPlayer(MEDITATION.id));

    expect(selectNowPlayingTrackId(store.getState())).toBe(expectedId);
  });
});
