import * as v from 'valibot';
import type { Recipe } from '../types/content';
import { listItems } from './queries';
import { recipeSchema } from './schema/recipe';

const recipes = listItems('recipe');

const ALLERGEN_PATTERNS = {
  milk: /ghee|(?<!coconut )\bmilk|yoghurt/,
  // Hing is usually compounded with wheat flour.
  gluten: /barley|chapati flour|semolina|oats|\bhing/,
  'tree nuts': /almond|cashew|pistachio/,
  coconut: /coconut/,
  sesame: /sesame/,
  mustard: /mustard/,
  celery: /celery/,
};

const HERB_PATTERNS = {
  amalaki: /amla/,
  'black-pepper': /black pepper/,
  cardamom: /cardamom/,
  cinnamon: /cinnamon/,
  coriander: /coriander/,
  cumin: /cumin/,
  fennel: /fennel/,
  fenugreek: /fenugreek/,
  ginger: /ginger/,
  hing: /\bhing/,
  tulsi: /tulsi/,
  turmeric: /turmeric/,
};

const SUPPLEMENT_PATTERN =
  /ashwagandha|brahmi|gotu kola|triphala|shatavari|licorice/;
const MILK_PATTERN = /(?<!coconut )\bmilk/;
const MILK_INCOMPATIBLE_PATTERNS = {
  fruit: /amla|apple|banana|coconut|date|mango|\bpear\b|pomegranate|raisin/,
  sour: /lemon|lime|tamarind|tomato|yoghurt/,
  salt: /\bsalt\b/,
  pulse: /chickpea|horse gram|urad/,
  pungent: /garlic|radish|tulsi/,
};
const HEAT_PATTERN = /\b(bake|boil|cook|fry|heat|hot|simmer|steam|warm)/i;

function hasIngredient(recipe: Recipe, pattern: RegExp) {
  return recipe.ingredients.some(({ name }) => pattern.test(name));
}

function listMatchingKeys(recipe: Recipe, patterns: Record<string, RegExp>) {
  return Object.entries(patterns)
    .filter(([, pattern]) => hasIngredient(recipe, pattern))
    .map(([key]) => key)
    .sort();
}

/** Steps shorten names: "cumin seeds" to "cumin", "basmati rice" to "rice". */
function getShortName(ingredientName: string) {
  return ingredientName
    .replace(/ (bulb|flakes|juice|leaf|leaves|paste|pods|seeds|stick)$/, '')
    .replace(/.* /, '');
}

function isInSteps(recipe: Recipe, word: string) {
  return new RegExp(`\\b${word}\\b`).test(recipe.steps.join(' '));
}

function getStepsFrom(recipe: Recipe, shortName: string) {
  const firstIndex = recipe.steps.findIndex(step => step.includes(shortName));
  return recipe.steps.slice(firstIndex).join(' ');
}

const allShortNames = new Set(
  recipes.flatMap(recipe =>
    recipe.ingredients.map(({ name }) => getShortName(name)),
  ),
);

describe.each(recipes)('$id', recipe => {
  it('matches the schema', () => {
    expect(v.safeParse(recipeSchema, recipe).issues).toBeUndefined();
  });

  it('has a subtitle of at most 36 characters', () => {
    expect(recipe.subtitle.length).toBeLessThanOrEqual(36);
  });

  it('uses every ingredient in its steps', () => {
    const unusedIngredients = recipe.ingredients.filter(
      ({ name }) => !isInSteps(recipe, getShortName(name)),
    );

    expect(unusedIngredients).toEqual([]);
  });

  it('lists every ingredient that its steps name', () => {
    const unlistedNames = [...allShortNames].filter(
      name =>
        isInSteps(recipe, name) && !hasIngredient(recipe, new RegExp(name)),
    );

    expect(unlistedNames).toEqual([]);
  });

  it('declares exactly the allergens in its ingredients', () => {
    expect([...recipe.allergens].sort()).toEqual(
      listMatchingKeys(recipe, ALLERGEN_PATTERNS),
    );
  });

  it('links exactly the herbs in its ingredients', () => {
    expect([...recipe.herbIds].sort()).toEqual(
      listMatchingKeys(recipe, HERB_PATTERNS),
    );
  });

  it('has one note for each of its doshas', () => {
    expect(recipe.doshaNotes.map(note => note.dosha)).toEqual(recipe.doshas);
  });

  it('contains no supplement herb', () => {
    expect(hasIngredient(recipe, SUPPLEMENT_PATTERN)).toBe(false);
  });
});

describe('classical incompatibilities', () => {
  it.each(recipes.filter(recipe => hasIngredient(recipe, MILK_PATTERN)))(
    '$id combines milk with no incompatible ingredient',
    recipe => {
      expect(listMatchingKeys(recipe, MILK_INCOMPATIBLE_PATTERNS)).toEqual([]);
    },
  );

  it.each(recipes.filter(recipe => hasIngredient(recipe, /honey/)))(
    '$id does not heat honey',
    recipe => {
      expect(getStepsFrom(recipe, 'honey')).not.toMatch(HEAT_PATTERN);
    },
  );

  it.each(recipes.filter(recipe => hasIngredient(recipe, /yoghurt/)))(
    '$id does not heat yoghurt',
    recipe => {
      expect(getStepsFrom(recipe, 'yoghurt')).not.toMatch(HEAT_PATTERN);
    },
  );
});
