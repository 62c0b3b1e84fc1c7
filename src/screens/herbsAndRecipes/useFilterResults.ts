import { useDeferredValue, useMemo } from 'react';
import { listItems } from '../../catalog/queries';
import { filterByType } from '../../domain/content';
import {
  filterHerbsAndRecipes,
  widenFilter,
  type HerbOrRecipe,
  type HerbsAndRecipesFilter,
} from '../../domain/herbsAndRecipes';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { selectSuitabilityProfile } from '../../store/selectors/suitability';
import type { Herb } from '../../types/content';

export interface FilterResults {
  /** The trimmed query that produced these results. */
  query: string;
  /** Empty unless the user is browsing every category without a query. */
  carouselHerbs: Herb[];
  rows: HerbOrRecipe[];
  /** The number of items that `widenFilter` would add. */
  hiddenCount: number;
}

/** Lags behind `filter`, so that artwork never delays a tap or a keystroke. */
export function useFilterResults(filter: HerbsAndRecipesFilter): FilterResults {
  const deferredFilter = useDeferredValue(filter);
  const season = useAppSelector(selectSeason);
  const profile = useAppSelector(selectSuitabilityProfile);

  return useMemo(() => {
    const items = [...listItems('herb'), ...listItems('recipe')];
    const matches = filterHerbsAndRecipes(
      items,
      deferredFilter,
      season,
      profile,
    );
    const allMatches = filterHerbsAndRecipes(
      items,
      widenFilter(deferredFilter),
      season,
      profile,
    );
    const query = deferredFilter.query.trim();
    const hasCarousel = query === '' && deferredFilter.category === 'all';
    return {
      query,
      carouselHerbs: hasCarousel ? filterByType(matches, 'herb') : [],
      rows: hasCarousel ? filterByType(matches, 'recipe') : matches,
      hiddenCount: allMatches.length - matches.length,
    };
  }, [deferredFilter, season, profile]);
}
