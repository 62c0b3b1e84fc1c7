import { DOSHAS, SEASONS, TIMES_OF_DAY } from '../types/ayurveda';
import { listItems } from './queries';

function getSmallestPoolSize(items, timesOfDay) {
  const poolSizes = [...DOSHAS, null].flatMap(dosha =>
    SEASONS.flatMap(season =>
      timesOfDay.map(
        timeOfDay =>
          items.filter(
            item =>
              (dosha === null || item.doshas.includes(dosha)) &&
              item.seasons.includes(season) &&
              item.timeOfDay.includes(timeOfDay),
          ).length,
      ),
    ),
  );
  return Math.min(...poolSizes);
}

it.each([
  ['free', 'technique', 3],
  ['lifetime', 'technique', 3],
  ['free', 'meditation', 2],
  ['lifetime', 'meditation', 4],
  ['free', 'recipe', 3],
  ['lifetime', 'recipe', 14],
  ['free', 'wisdom', 40],
])(
  'every %s %s pool has at least %i items with no filter relaxed',
  (tier, type, minSize) => {
    const items = listItems(type).filter(
      item => !item.isForceful && (tier === 'lifetime' || !item.locked),
    );

    expect(
      getSmallestPoolSize(
        items,
        type === 'technique' ? ['midday'] : TIMES_OF_DAY,
      ),
    ).toBeGreaterThanOrEqual(minSize);
  },
);

it.each(['calming', 'restorative'])(
  'every lifetime pool has at least four %s recipes',
  effect => {
    const recipes = listItems('recipe').filter(recipe =>
      recipe.effects.includes(effect),
    );

    expect(getSmallestPoolSize(recipes, TIMES_OF_DAY)).toBeGreaterThanOrEqual(
      4,
    );
  },
);
