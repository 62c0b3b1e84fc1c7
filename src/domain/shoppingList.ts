import type { Recipe } from '../types/content';
import { sumQuantities } from './quantities';

type Ingredient = Recipe['ingredients'][number];
export type Aisle = 'fresh' | 'pantry' | 'spices';

export interface ShoppingItem extends Omit<Ingredient, 'preparation'> {
  aisle: Aisle;
  recipeTitles: string[];
}

const FRESH_PATTERN =
  /^fresh |^(grated coconut|green beans|pomegranate seeds|whole milk)$|\b(amla|apples|asparagus|beetroot|bulb|cabbage|carrots?|celery|courgettes|cucumber|dill|garlic|gourd|juice|kale|leaves|leek|pear|peas|potato(es)?|pumpkin|spinach|squash|tomatoes|yoghurt)$/;
const SPICE_PATTERN =
  /\b(ajwain|bay|cardamom|cinnamon|coriander|cumin|fennel|ginger|hing|mustard|nutmeg|pepper(corns)?|saffron|salt|turmeric)\b/;

function getAisle(ingredientName: string): Aisle {
  if (FRESH_PATTERN.test(ingredientName)) {
    return 'fresh';
  }
  return SPICE_PATTERN.test(ingredientName) ? 'spices' : 'pantry';
}

/** Both measures, or one where they are the same: "95 g (½ cup)", "1 tsp". */
export function formatQuantity({
  metricQuantity,
  cupQuantity,
}: Ingredient): string {
  return metricQuantity === cupQuantity
    ? metricQuantity
    : `${metricQuantity} (${cupQuantity})`;
}

/** One item per ingredient with its total quantity, in alphabetical order, without water. */
export function getShoppingList(recipes: readonly Recipe[]): ShoppingItem[] {
  const uses = recipes
    .flatMap(({ title, ingredients }) =>
      ingredients.map(ingredient => ({
        ...ingredient,
        recipeTitle: title,
        // "carrot" and "carrots" are one item.
        stem: ingredient.name.replace(/e?s$/, ''),
      })),
    )
    .filter(({ name }) => !/\bwater$/.test(name));
  const namesByStem = new Map(uses.map(({ stem, name }) => [stem, name]));
  const items = Array.from(namesByStem, ([stem, name]) => {
    const itemUses = uses.filter(use => use.stem === stem);
    return {
      name,
      aisle: getAisle(name),
      metricQuantity: sumQuantities(itemUses.map(use => use.metricQuantity)),
      cupQuantity: sumQuantities(itemUses.map(use => use.cupQuantity)),
      recipeTitles: itemUses.map(use => use.recipeTitle),
    };
  });
  // `localeCompare` loads the platform's collator, which takes longer than a frame.
  return items.sort((left, right) =>
    left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1,
  );
}
