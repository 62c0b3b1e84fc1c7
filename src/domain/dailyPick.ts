import {
  SEASONS,
  TIMES_OF_DAY,
  type Dosha,
  type Hemisphere,
  type LocalDate,
  type TimeOfDay,
} from '../types/ayurveda';
import type { ContentItem, ContentOfType } from '../types/content';
import { filterByType } from './content';
import { getCyclicItem } from './cyclicItem';
import { addCalendarDays, countDaysBetween, listDates } from './localDate';
import { getFavouredEffect, getMoonPhase } from './moon';
import { getPickPool, type PoolFilter } from './pickPool';
import { getSeasonSpan } from './season';
import { chooseSeededItem } from './seededRandom';

export type PickType = 'technique' | 'meditation' | 'recipe' | 'wisdom';
export type PickCriterion = 'dosha' | 'season' | 'timeOfDay' | 'moon';

export interface PickRequest {
  items: readonly ContentItem[];
  localDate: LocalDate;
  timeOfDay: TimeOfDay;
  dosha: Dosha | null;
  hemisphere: Hemisphere;
  lifetimeUnlocked: boolean;
}

type DailyPicks = { [Type in PickType]: ContentOfType<Type> } & {
  reasons: Record<PickType, PickCriterion[]>;
};

interface DailyPick<Item> {
  item: Item;
  criteria: PickCriterion[];
}

interface Choice<Item> {
  item: Item;
  isChosenByMoon: boolean;
}

export function getDailyPicks(request: PickRequest): DailyPicks {
  const technique = getDailyPick('technique', {
    ...request,
    timeOfDay: 'midday',
  });
  const meditation = getDailyPick('meditation', request);
  const recipe = getDailyPick('recipe', request);
  const wisdom = getDailyPick('wisdom', request);
  return {
    technique: technique.item,
    meditation: meditation.item,
    recipe: recipe.item,
    wisdom: wisdom.item,
    reasons: {
      technique: technique.criteria,
      meditation: meditation.criteria,
      recipe: recipe.criteria,
      wisdom: wisdom.criteria,
    },
  };
}

export function getDailyPick<Type extends PickType>(
  type: Type,
  request: PickRequest,
): DailyPick<ContentOfType<Type>> {
  return getCyclicItem(listSeasonPicks(type, request), -1);
}

/** The picks from the season's first day to `request.localDate`: at most 62, never stored. */
export function listSeasonPicks<Type extends PickType>(
  type: Type,
  request: PickRequest,
): DailyPick<ContentOfType<Type>>[] {
  const { localDate, hemisphere, dosha } = request;
  const items = filterByType(request.items, type);
  const { season, firstDate, lastDate } = getSeasonSpan(localDate, hemisphere);
  const filter = { ...request, season };
  const pool = getPickPool(items, filter);
  if (pool.length === 0) {
    throw new RangeError(`items has no accessible ${type} for dosha ${dosha}`);
  }

  const earlierItems: ContentOfType<Type>[] = [];
  return listDates(firstDate, countDaysBetween(firstDate, localDate) + 1).map(
    date => {
      let candidates = excludeRecentPicks(pool, earlierItems);
      // Tomorrow starts a season with no earlier picks, so today avoids the repeat.
      if (date === lastDate && candidates.length > 1) {
        const nextItem = getDailyPick(type, {
          ...request,
          localDate: addCalendarDays(date, 1),
        }).item;
        candidates = candidates.filter(item => item !== nextItem);
      }
      const choice = chooseItem(candidates, date, dosha);
      earlierItems.push(choice.item);
      return { item: choice.item, criteria: listCriteria(choice, filter) };
    },
  );
}

function excludeRecentPicks<Item>(
  pool: readonly Item[],
  earlierPicks: readonly Item[],
): Item[] {
  const recentCount = Math.floor(pool.length / 2);
  const recentPicks = new Set(
    earlierPicks.slice(Math.max(0, earlierPicks.length - recentCount)),
  );
  return pool.filter(item => !recentPicks.has(item));
}

function chooseItem<Item extends ContentItem>(
  candidates: readonly Item[],
  localDate: LocalDate,
  dosha: Dosha | null,
): Choice<Item> {
  const effect = getFavouredEffect(getMoonPhase(localDate));
  const favouredItems =
    effect === null
      ? []
      : candidates.filter(item => item.effects.includes(effect));
  const finalItems = favouredItems.length > 0 ? favouredItems : candidates;
  return {
    item: chooseSeededItem(finalItems, `${localDate}:${dosha ?? 'all'}`),
    isChosenByMoon: finalItems.length < candidates.length,
  };
}

/** A tag that was relaxed, or that covers every value, did not select the item. */
function isSelectiveTag<Tag>(
  itemTags: readonly Tag[],
  tag: Tag,
  allTags: readonly Tag[],
): boolean {
  return itemTags.includes(tag) && itemTags.length < allTags.length;
}

function listCriteria(
  { item, isChosenByMoon }: Choice<ContentItem>,
  filter: PoolFilter,
): PickCriterion[] {
  const criteria: PickCriterion[] = [];
  if (filter.dosha !== null) {
    criteria.push('dosha');
  }
  if (isSelectiveTag(item.seasons, filter.season, SEASONS)) {
    criteria.push('season');
  }
  if (isSelectiveTag(item.timeOfDay, filter.timeOfDay, TIMES_OF_DAY)) {
    criteria.push('timeOfDay');
  }
  if (isChosenByMoon) {
    criteria.push('moon');
  }
  return criteria;
}
