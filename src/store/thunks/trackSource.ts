import type { PlayableSource } from '../../services/AudioSource';
import type { Track } from '../../types/content';
import { selectDownload } from '../selectors/downloads';
import type { AppThunk } from '../store';
import { failDownload } from './downloads';

interface TrackSource {
  source: PlayableSource;
  sourceKind: 'file' | 'stream';
}

/** Prefers a finished download. One whose file has vanished is marked as failed. */
export function findTrackSource(track: Track): AppThunk<Promise<TrackSource>> {
  return async (dispatch, getState, { audioSource }) => {
    const download = selectDownload(getState(), track.id);
    if (download?.status === 'done') {
      const source = await audioSource
        .findFileSource(download.localUri)
        .catch(() => null);
      if (source !== null) {
        return { source, sourceKind: 'file' };
      }
      // A download that was removed during the lookup stays removed.
      if (selectDownload(getState(), track.id) === download) {
        dispatch(failDownload(download));
      }
    }
    return {
      source: audioSource.getStreamSource(track.audioPath),
      sourceKind: 'stream',
    };
  };
}
