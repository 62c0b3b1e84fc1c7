import type { Dosha, Season } from '../types/ayurveda';
import type { ContentItem } from '../types/content';
import { canAccess } from './access';

/** The profile fields that filter and order a list of content. */
export interface SuitabilityProfile {
  primaryDosha: Dosha | null;
  secondaryDosha: Dosha | null;
  lifetimeUnlocked: boolean;
}

type TaggedItem = Pick<ContentItem, 'doshas' | 'seasons' | 'locked'>;

/** Every item suits a null `dosha`. */
export function suitsDosha(item: TaggedItem, dosha: Dosha | null): boolean {
  return dosha === null || item.doshas.includes(dosha);
}

/** A stable partition: the items that pass `isPreferred` come first. */
export function moveToFront<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return [
    ...items.filter(isPreferred),
    ...items.filter(item => !isPreferred(item)),
  ];
}

/** Orders by primary dosha, then secondary dosha, then access, then input order. */
export function sortBySuitability<Item extends TaggedItem>(
  items: readonly Item[],
  { primaryDosha, secondaryDosha, lifetimeUnlocked }: SuitabilityProfile,
): Item[] {
  const byAccess = moveToFront(items, item =>
    canAccess(item, lifetimeUnlocked),
  );
  const bySecondaryDosha = moveToFront(byAccess, item =>
    suitsDosha(item, secondaryDosha),
  );
  return moveToFront(bySecondaryDosha, item => suitsDosha(item, primaryDosha));
}

/** The items of `season`, sorted by suitability and split by the primary dosha. */
export function groupSeasonItems<Item extends TaggedItem>(
  items: readonly Item[],
  season: Season,
  profile: SuitabilityProfile,
): { suitedItems: Item[]; otherItems: Item[] } {
  const seasonItems = sortBySuitability(
    items.filter(item => item.seasons.includes(season)),
    profile,
  );
  return {
    suitedItems: seasonItems.filter(item =>
      suitsDosha(item, profile.primaryDosha),
    ),
    otherItems: seasonItems.filter(
      item => !suitsDosha(item, profile.primaryDosha),
    ),
  };
}
