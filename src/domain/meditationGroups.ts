import type { Meditation } from '../types/content';
import { canAccess } from './access';
import type { PoolFilter } from './pickPool';
import { suitsDosha } from './suitability';

interface MeditationGroups {
  /** These suit the dosha and the time of day. */
  suitedNow: Meditation[];
  otherTimes: Meditation[];
  otherDoshas: Meditation[];
}

/** Within a group, accessible meditations come first, then those with the fewest times of day. */
export function groupMeditations(
  meditations: readonly Meditation[],
  { dosha, timeOfDay, lifetimeUnlocked }: Omit<PoolFilter, 'season'>,
): MeditationGroups {
  const groups: MeditationGroups = {
    suitedNow: [],
    otherTimes: [],
    otherDoshas: [],
  };
  const sortedMeditations = [...meditations].sort(
    (left, right) =>
      Number(canAccess(right, lifetimeUnlocked)) -
        Number(canAccess(left, lifetimeUnlocked)) ||
      left.timeOfDay.length - right.timeOfDay.length,
  );
  for (const meditation of sortedMeditations) {
    if (!suitsDosha(meditation, dosha)) {
      groups.otherDoshas.push(meditation);
    } else if (meditation.timeOfDay.includes(timeOfDay)) {
      groups.suitedNow.push(meditation);
    } else {
      groups.otherTimes.push(meditation);
    }
  }
  return groups;
}
