import { createProfile } from '../../dev/scenarios/profile';
import { startTimer } from '../../src/store/thunks/startTimer';
import { TIMER_CHANNELS } from '../../src/store/audio/timerAudio';
import { launchStore } from './launchStore';

/** A free user's records. By default: 10 silent minutes with a bell at 5:00 and at the end. */
export function createTimerRecords(settings = {}) {
  return {
    profile: createProfile(),
    timerSettings: {
      durationMin: 10,
      soundscapeId: null,
      intervalMin: 5,
      hasClosingBell: true,
      volume: 1,
      ...settings,
    },
  };
}

export async function launchTimer(settings?) {
  const { store, services } = await launchStore({
    records: createTimerRecords(settings),
  });
  store.dispatch(startTimer());
  return { store, services };
}

/** Runs the ticks synchronously, which is much faster, and then their writes. */
export function advanceSeconds(durationSec) {
  jest.advanceTimersByTime(durationSec * 1000);
  return jest.advanceTimersByTimeAsync(0);
}

/** Each bell played, as `[bellName, seconds since the first play call]`. */
export function listPlayedBells({ audioPlayer: { playCalls } }) {
  return playCalls.flatMap(({ channelId, timestampMs }) =>
    ['interval', 'closing']
      .filter(bellName => TIMER_CHANNELS[bellName] === channelId)
      .map(bellName => [
        bellName,
        (timestampMs - playCalls[0].timestampMs) / 1000,
      ]),
  );
}

export function listPlayingChannelIds({ audioPlayer: { channels } }) {
  return [...channels.keys()].filter(id => channels.get(id).isPlaying);
}

export function expectResourcesReleased(services) {
  expect([...services.audioPlayer.channels.keys()]).toEqual([]);
  expect(services.backgroundTimer.isRunning).toBe(false);
  expect(services.screenWakeLock.isHeld).toBe(false);
}
