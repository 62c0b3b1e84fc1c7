import { getTrack } from '../../src/catalog/trackQueries';
import { downloadTrack } from '../../src/store/thunks/downloads';
import { startTrack } from '../../src/store/thunks/startTrack';
import { TRACK_CHANNEL_ID } from '../../src/store/thunks/trackChannel';
import { launchStore } from './launchStore';

// Fixed durations keep the expected values independent of the recordings.
export const MEDITATION = { ...getTrack('still-water'), durationSec: 100 };
export const EPISODE = { ...getTrack('vata-space-and-air'), durationSec: 100 };
export const LOCKED_MEDITATION = getTrack('morning-dew');

export function advanceSeconds(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

export function getTrackChannel({ audioPlayer }) {
  return audioPlayer.channels.get(TRACK_CHANNEL_ID);
}

export function emitTrackEvent({ audioPlayer }, event) {
  audioPlayer.emitEvent(TRACK_CHANNEL_ID, event);
  return advanceSeconds(0);
}

export function playTrack(store, track, durationSec = 0) {
  store.dispatch(startTrack(track));
  return advanceSeconds(durationSec);
}

export async function launchAndPlayTrack(track, durationSec, options?) {
  const { store, services } = await launchStore(options);
  await playTrack(store, track, durationSec);
  return { store, services };
}

export function completeDownload(store, track) {
  store.dispatch(downloadTrack(track));
  return advanceSeconds(1);
}
