import type { Dish } from '../drawDish';
import { BREAKFASTS } from './breakfasts';
import { DRINKS } from './drinks';
import { MAINS } from './mains';
import { SIDES } from './sides';
import { SOUPS } from './soups';
import { SWEETS } from './sweets';

const DISHES_BY_RECIPE_ID = {
  ...BREAKFASTS,
  ...DRINKS,
  ...MAINS,
  ...SIDES,
  ...SOUPS,
  ...SWEETS,
};

export function getDish(recipeId: string): Dish {
  const dish = DISHES_BY_RECIPE_ID[recipeId];
  if (!dish) {
    throw new RangeError(`No artwork is defined for recipeId "${recipeId}"`);
  }
  return dish;
}
