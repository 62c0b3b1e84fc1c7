import type { Season } from '../types/ayurveda';
import type { Herb, Recipe } from '../types/content';
import {
  containsAllTerms,
  getSearchTerms,
  normalizeSearchText,
} from './search';
import {
  moveToFront,
  sortBySuitability,
  suitsDosha,
  type SuitabilityProfile,
} from './suitability';

export type HerbOrRecipe = Herb | Recipe;

export interface HerbsAndRecipesFilter {
  query: string;
  category: 'all' | 'herb' | Recipe['meal'];
  /** Ignores the dosha and the season. */
  showsEverything: boolean;
}

/** The catalog's name for a food, and what else people call it. */
const SYNONYMS = [
  ['coriander leaves', 'cilantro'],
  ['courgette', 'zucchini'],
  ['hing', 'asafoetida'],
  ['kitchari', 'khichdi'],
  ['mung', 'moong'],
  ['yoghurt', 'yogurt curd'],
] as const;

// Normalising every ingredient list on each keystroke is slow on Hermes.
const searchTexts = new WeakMap<HerbOrRecipe, string>();

function getSearchText(item: HerbOrRecipe): string {
  let searchText = searchTexts.get(item);
  if (searchText === undefined) {
    const details =
      item.type === 'herb'
        ? [item.latinName]
        : item.ingredients.map(ingredient => ingredient.name);
    const ownText = normalizeSearchText(
      [item.title, item.subtitle, ...details].join(' '),
    );
    const synonyms = SYNONYMS.filter(([name]) =>
      ` ${ownText}`.includes(` ${name}`),
    ).map(([, synonym]) => synonym);
    searchText = [ownText, ...synonyms].join(' ');
    searchTexts.set(item, searchText);
  }
  return searchText;
}

function isInCategory(
  item: HerbOrRecipe,
  category: HerbsAndRecipesFilter['category'],
): boolean {
  return (
    category === 'all' ||
    category === (item.type === 'herb' ? 'herb' : item.meal)
  );
}

/** Sorted by suitability, except that a match in the title precedes any other match. */
export function filterHerbsAndRecipes(
  items: readonly HerbOrRecipe[],
  { query, category, showsEverything }: HerbsAndRecipesFilter,
  season: Season,
  profile: SuitabilityProfile,
): HerbOrRecipe[] {
  const terms = getSearchTerms(query);
  const candidates = showsEverything
    ? items
    : items.filter(
        item =>
          item.seasons.includes(season) &&
          suitsDosha(item, profile.primaryDosha),
      );
  const sortedItems = sortBySuitability(
    candidates.filter(item => isInCategory(item, category)),
    profile,
  );
  if (terms.length === 0) {
    return sortedItems;
  }
  return moveToFront(
    sortedItems.filter(item => containsAllTerms(getSearchText(item), terms)),
    item => containsAllTerms(normalizeSearchText(item.title), terms),
  );
}

/** Ignores the dosha and the season. A search also leaves its category. */
export function widenFilter({
  query,
  category,
}: HerbsAndRecipesFilter): HerbsAndRecipesFilter {
  return {
    query,
    category: query.trim() === '' ? category : 'all',
    showsEverything: true,
  };
}
