import { getItem } from '../../catalog/queries';
import { canAccess } from '../../domain/access';
import type { SoundscapeId } from '../../types/scene';
import type { RootState } from '../store';
import { selectLifetimeUnlocked } from './profile';

/** The remembered soundscape, or null when a refund has locked it. */
export function selectSoundscapeId(state: RootState): SoundscapeId | null {
  const { soundscapeId } = state.timer.settings;
  if (soundscapeId === null) {
    return null;
  }
  const soundscape = getItem('soundscape', soundscapeId);
  return canAccess(soundscape, selectLifetimeUnlocked(state))
    ? soundscapeId
    : null;
}
