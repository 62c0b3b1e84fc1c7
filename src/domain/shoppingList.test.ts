import { listItems } from '../catalog/queries';
import { getShoppingList } from './shoppingList';

const rice = { name: 'rice', metricQuantity: '95 g', cupQuantity: '½ cup' };
const cumin = { name: 'cumin', metricQuantity: '1 tsp', cupQuantity: '1 tsp' };

function getListForNames(names) {
  return getShoppingList([
    { title: 'Soup', ingredients: names.map(name => ({ ...rice, name })) },
  ]);
}

it('lists each ingredient once, alphabetically, with its total', () => {
  const recipes = [
    { title: 'Pulao', ingredients: [rice, cumin] },
    { title: 'Kheer', ingredients: [rice] },
  ];

  expect(getShoppingList(recipes)).toEqual([
    {
      name: 'cumin',
      aisle: 'spices',
      metricQuantity: '1 tsp',
      cupQuantity: '1 tsp',
      recipeTitles: ['Pulao'],
    },
    {
      name: 'rice',
      aisle: 'pantry',
      metricQuantity: '190 g',
      cupQuantity: '1 cup',
      recipeTitles: ['Pulao', 'Kheer'],
    },
  ]);
});

it('merges the singular and plural of a name', () => {
  expect(getListForNames(['carrot', 'carrots'])).toMatchObject([
    { name: 'carrots', metricQuantity: '190 g' },
  ]);
});

it('omits every kind of plain water', () => {
  expect(getListForNames(['water', 'warm water', 'rosewater'])).toMatchObject([
    { name: 'rosewater' },
  ]);
});

it.each([
  ['fresh ginger', 'fresh'],
  ['ground ginger', 'spices'],
  ['coriander leaves', 'fresh'],
  ['coriander seeds', 'spices'],
  ['peas', 'fresh'],
  ['cooked chickpeas', 'pantry'],
  ['pumpkin seeds', 'pantry'],
  ['unsalted pistachios', 'pantry'],
])('assigns %s to the %s aisle', (name, expected) => {
  expect(getListForNames([name])[0].aisle).toBe(expected);
});

it('can add every quantity in the catalog', () => {
  expect(() => getShoppingList(listItems('recipe'))).not.toThrow();
});
