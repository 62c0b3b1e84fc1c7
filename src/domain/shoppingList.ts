import type { Recipe } from '../types/content';

export interface ShoppingItem {
  name: string;
  uses: { recipeTitle: string; quantity: string }[];
}

/** Both measures, or one where they are the same: "95 g (½ cup)", "1 tsp". */
export function formatQuantity({
  metricQuantity,
  cupQuantity,
}: Recipe['ingredients'][number]): string {
  return metricQuantity === cupQuantity
    ? metricQuantity
    : `${metricQuantity} (${cupQuantity})`;
}

/** One item per ingredient name, in alphabetical order, without water. */
export function getShoppingList(recipes: readonly Recipe[]): ShoppingItem[] {
  const usesByName = new Map<string, ShoppingItem['uses']>();
  for (const recipe of recipes) {
    for (const ingredient of recipe.ingredients) {
      const use = {
        recipeTitle: recipe.title,
        quantity: formatQuantity(ingredient),
      };
      usesByName.set(ingredient.name, [
        ...(usesByName.get(ingredient.name) ?? []),
        use,
      ]);
    }
  }
  usesByName.delete('water');
  return Array.from(usesByName, ([name, uses]) => ({ name, uses })).sort(
    (left, right) => left.name.localeCompare(right.name),
  );
}
