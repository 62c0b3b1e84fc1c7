import { launchStore } from '../../../test/helpers/launchStore';
import { listStoredRecords } from '../../../test/helpers/storedRecords';
import { suspendProcess } from '../../../test/helpers/suspendProcess';
import {
  advanceSeconds,
  emitTrackEvent,
  EPISODE,
  getTrackChannel,
  launchAndPlayTrack,
  MEDITATION,
  playTrack,
} from '../../../test/helpers/tracks';
import { pauseTrack, resumeTrack, seekTrack, stopTrack } from './playback';
import { TRACK_CHANNEL_ID } from './trackChannel';

function listSessions(services) {
  return listStoredRecords(services, 'session:');
}

describe('a guided session', () => {
  it('is not logged at 79%', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 79);

    expect(listSessions(services)).toEqual([]);
  });

  it('is logged at 80% with the screen locked and no progress event', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 0);
    services.audioPlayer.isScreenLocked = true;

    await advanceSeconds(80);

    expect(listSessions(services)).toMatchObject([
      { kind: 'guided', contentId: 'still-water', durationSec: 80 },
    ]);
  });

  it('counts once, and has its full duration at the end', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 100);

    await emitTrackEvent(services, { type: 'ended' });

    expect(listSessions(services)).toMatchObject([{ durationSec: 100 }]);
    expect(store.getState().profile.sessionCount).toBe(1);
  });

  it('is logged again by a second playback', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 100);
    await emitTrackEvent(services, { type: 'ended' });

    await playTrack(store, MEDITATION, 80);

    expect(listSessions(services)).toHaveLength(2);
  });

  it.each(['ended', 'pausedBySystem'])(
    'is logged when "%s" is the first event after a suspension',
    async type => {
      const { services } = await launchAndPlayTrack(MEDITATION, 1);
      suspendProcess(99);

      await emitTrackEvent(services, { type });

      expect(listSessions(services)).toMatchObject([{ durationSec: 100 }]);
    },
  );

  it('is not logged after a seek to the end', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 5);

    store.dispatch(seekTrack(98));
    await advanceSeconds(2);
    await emitTrackEvent(services, { type: 'ended' });

    expect(listSessions(services)).toEqual([]);
  });

  it('is not logged after a seek from the lock screen', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 5);

    services.audioPlayer.seek(TRACK_CHANNEL_ID, 98);
    await advanceSeconds(2);
    await emitTrackEvent(services, { type: 'ended' });

    expect(listSessions(services)).toEqual([]);
  });

  it('is not logged after a lock-screen seek during a long pause', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 5);
    await emitTrackEvent(services, { type: 'pausedBySystem' });
    await advanceSeconds(600);

    services.audioPlayer.seek(TRACK_CHANNEL_ID, 95);
    await emitTrackEvent(services, { type: 'resumedBySystem' });
    await advanceSeconds(5);

    expect(listSessions(services)).toEqual([]);
  });

  it('adds up the time before and after a pause', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 50);
    store.dispatch(pauseTrack());
    await advanceSeconds(600);

    store.dispatch(resumeTrack());
    await advanceSeconds(30);

    expect(listSessions(services)).toMatchObject([{ durationSec: 80 }]);
  });

  it('adds up the time before and after a dropped connection', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 50);
    await emitTrackEvent(services, { type: 'failed' });

    store.dispatch(resumeTrack());
    await advanceSeconds(30);

    expect(listSessions(services)).toMatchObject([{ durationSec: 80 }]);
  });

  it('is logged at the end when the write at 80% failed', async () => {
    const { services } = await launchAndPlayTrack(MEDITATION, 0);
    services.storage.failsWrites = true;
    await advanceSeconds(100);
    services.storage.failsWrites = false;

    await emitTrackEvent(services, { type: 'ended' });

    expect(listSessions(services)).toHaveLength(1);
  });
});

describe('an episode', () => {
  it('logs no session', async () => {
    const { services } = await launchAndPlayTrack(EPISODE, 100);

    await emitTrackEvent(services, { type: 'ended' });

    expect(listSessions(services)).toEqual([]);
  });

  it('resumes where it stopped', async () => {
    const { store, services } = await launchAndPlayTrack(EPISODE, 47);
    await playTrack(store, MEDITATION);

    await playTrack(store, EPISODE);

    expect(getTrackChannel(services).positionSec).toBe(47);
  });

  it('resumes within 10 seconds of a kill', async () => {
    const { services } = await launchAndPlayTrack(EPISODE, 47);
    jest.clearAllTimers();
    const { store } = await launchStore({}, services);

    await playTrack(store, EPISODE);

    expect(getTrackChannel(services).positionSec).toBe(40);
  });

  it('starts from the beginning once it has ended', async () => {
    const { store, services } = await launchAndPlayTrack(EPISODE, 100);
    await emitTrackEvent(services, { type: 'ended' });
    store.dispatch(stopTrack());

    await playTrack(store, EPISODE);

    expect(getTrackChannel(services).positionSec).toBe(0);
  });

  it('makes no write after the one that stopping queues', async () => {
    const { store, services } = await launchAndPlayTrack(EPISODE, 47);
    store.dispatch(pauseTrack());
    const setMany = jest.spyOn(services.storage, 'setMany');

    store.dispatch(stopTrack());
    await advanceSeconds(30);

    expect(setMany).toHaveBeenCalledTimes(1);
  });
});
