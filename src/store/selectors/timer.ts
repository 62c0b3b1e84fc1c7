import { getItem } from '../../catalog/queries';
import type { SoundscapeId } from '../../types/scene';
import type { RootState } from '../store';
import { selectCanAccess } from './profile';

/** The remembered soundscape, or null when a refund has locked it. */
export function selectSoundscapeId(state: RootState): SoundscapeId | null {
  const { soundscapeId } = state.timer.settings;
  if (soundscapeId === null) {
    return null;
  }
  const soundscape = getItem('soundscape', soundscapeId);
  return selectCanAccess(state, soundscape) ? soundscapeId : null;
}
