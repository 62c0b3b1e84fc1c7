import type { Track } from '../types/content';
import { findItem, listItems } from './queries';

/** For ids from stored records, which can name a track that no longer exists. */
export function findTrack(id: string): Track | undefined {
  const item = findItem(id);
  return item?.type === 'meditation' || item?.type === 'episode'
    ? item
    : undefined;
}

export function getTrack(id: string): Track {
  const track = findTrack(id);
  if (track === undefined) {
    throw new RangeError(`The catalog has no track with id "${id}"`);
  }
  return track;
}

/** "Body scan", "Episode 2". */
export function getTrackLabel(track: Track): string {
  return track.type === 'meditation'
    ? track.practice
    : `Episode ${listItems('episode').indexOf(track) + 1}`;
}

export function findNextEpisode(track: Track): Track | undefined {
  const episodes = listItems('episode');
  return track.type === 'episode'
    ? episodes[episodes.indexOf(track) + 1]
    : undefined;
}
