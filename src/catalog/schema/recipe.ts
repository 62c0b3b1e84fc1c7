import * as v from 'valibot';
import {
  contentItemEntries,
  doshaSchema,
  idSchema,
  positiveIntegerSchema,
  tasteListSchema,
  textListSchema,
  textSchema,
} from './common';

const ingredientSchema = v.strictObject({
  name: textSchema,
  /** Such as "rinsed" or "finely chopped". */
  preparation: v.nullable(textSchema),
  metricQuantity: textSchema,
  cupQuantity: textSchema,
});

export const recipeSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('recipe'),
  subtitle: textSchema,
  meal: v.picklist(['breakfast', 'main', 'soup', 'side', 'drink', 'sweet']),
  servings: positiveIntegerSchema,
  /** Preparation plus cooking time. */
  durationSec: positiveIntegerSchema,
  ingredients: v.pipe(v.array(ingredientSchema), v.nonEmpty()),
  steps: textListSchema,
  allergens: v.array(
    v.picklist([
      'milk',
      'gluten',
      'tree nuts',
      'coconut',
      'sesame',
      'mustard',
      'celery',
    ]),
  ),
  tastes: tasteListSchema,
  /** Why the recipe suits each of its `doshas`. */
  doshaNotes: v.array(v.strictObject({ dosha: doshaSchema, text: textSchema })),
  herbIds: v.array(idSchema),
});
