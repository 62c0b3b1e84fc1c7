import { isSessionComplete } from '../../domain/listening';
import type { Session } from '../../types/records';
import type { Playback } from '../slices/playbackSlice';
import type { RootState } from '../store';

export function selectPlayback(state: RootState): Playback | null {
  return state.playback.current;
}

/** null unless `trackId` is the current track. */
export function selectPlaybackStatus(
  state: RootState,
  trackId: string,
): Playback['status'] | null {
  const playback = selectPlayback(state);
  return playback?.track.id === trackId ? playback.status : null;
}

export function selectIsBuffering(state: RootState): boolean {
  const playback = selectPlayback(state);
  return playback?.status === 'playing' && playback.isBuffering;
}

export function selectHasSaveFailed(state: RootState): boolean {
  return selectPlayback(state)?.hasSaveFailed ?? false;
}

/** Whole seconds, so that a subscriber renders once a second. */
export function selectPositionSec(state: RootState): number {
  return Math.floor(selectPlayback(state)?.positionSec ?? 0);
}

/** The session of a meditation that has ended with enough of it played. */
export function selectCompletedSession(state: RootState): Session | null {
  const playback = selectPlayback(state);
  return playback?.status === 'ended' &&
    isSessionComplete(playback.track, playback.playedSec)
    ? playback.session
    : null;
}

/** The track that the now-playing bar shows. A completed session stays, to offer its note. */
export function selectNowPlayingTrackId(state: RootState): string | null {
  const playback = selectPlayback(state);
  return playback !== null &&
    (playback.status !== 'ended' || selectCompletedSession(state) !== null)
    ? playback.track.id
    : null;
}

export function selectEpisodePositionSec(
  state: RootState,
  trackId: string,
): number {
  return state.playback.episodePositions[trackId] ?? 0;
}
