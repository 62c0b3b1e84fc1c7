import { getShoppingList } from './shoppingList';

const rice = { name: 'rice', metricQuantity: '95 g', cupQuantity: '½ cup' };
const cumin = { name: 'cumin', metricQuantity: '1 tsp', cupQuantity: '1 tsp' };
const water = { name: 'water', metricQuantity: '240 ml', cupQuantity: '1 cup' };

it('lists each ingredient once, alphabetically, with its uses', () => {
  const recipes = [
    { title: 'Pulao', ingredients: [rice, cumin] },
    { title: 'Kheer', ingredients: [rice] },
  ];

  expect(getShoppingList(recipes)).toEqual([
    { name: 'cumin', uses: [{ recipeTitle: 'Pulao', quantity: '1 tsp' }] },
    {
      name: 'rice',
      uses: [
        { recipeTitle: 'Pulao', quantity: '95 g (½ cup)' },
        { recipeTitle: 'Kheer', quantity: '95 g (½ cup)' },
      ],
    },
  ]);
});

it('omits water', () => {
  expect(getShoppingList([{ title: 'Tea', ingredients: [water] }])).toEqual([]);
});
