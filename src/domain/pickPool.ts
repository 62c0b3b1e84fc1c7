import type { Dosha, Season, TimeOfDay } from '../types/ayurveda';
import type { ContentItem } from '../types/content';
import { canAccess } from './access';
import { suitsDosha } from './suitability';

export interface PoolFilter {
  /** null matches every dosha. */
  dosha: Dosha | null;
  season: Season;
  timeOfDay: TimeOfDay;
  lifetimeUnlocked: boolean;
}

/** Relaxes `timeOfDay`, then `season`, until an item matches. Dosha and access always hold. */
export function getPickPool<Item extends ContentItem>(
  items: readonly Item[],
  { dosha, season, timeOfDay, lifetimeUnlocked }: PoolFilter,
): Item[] {
  const eligibleItems = items.filter(
    item =>
      canAccess(item, lifetimeUnlocked) &&
      suitsDosha(item, dosha) &&
      !(item.type === 'technique' && item.isForceful),
  );
  const seasonItems = eligibleItems.filter(item =>
    item.seasons.includes(season),
  );
  const timeOfDayItems = seasonItems.filter(item =>
    item.timeOfDay.includes(timeOfDay),
  );
  if (timeOfDayItems.length > 0) {
    return timeOfDayItems;
  }
  return seasonItems.length > 0 ? seasonItems : eligibleItems;
}
