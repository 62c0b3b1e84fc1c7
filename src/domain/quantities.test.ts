import { sumQuantities } from './quantities';

it.each([
  [['95 g', '140 g', '50 g'], '285 g'],
  [['½ tsp', '¼ tsp'], '¾ tsp'],
  [['1½ tsp', '¾ tsp'], '2¼ tsp'],
  [['1/3 cup', '1/3 cup'], '2/3 cup'],
  [['3', '8'], '11'],
  [['480 ml', '1 litre'], '1480 ml'],
])('adds %j to "%s"', (quantities, expected) => {
  expect(sumQuantities(quantities)).toBe(expected);
});

it.each([
  [['½ cup', '½ cup'], '1 cup'],
  [['1/3 cup', '2 cups'], '2 1/3 cups'],
  [['1 pinch', '1 pinch'], '2 pinches'],
  [['2 thin slices', '4 thin slices'], '6 thin slices'],
  [['1 medium', '2 medium'], '3 medium'],
])('inflects the unit of %j as "%s"', (quantities, expected) => {
  expect(sumQuantities(quantities)).toBe(expected);
});

it.each([
  [['1/3 cup', '¼ cup'], '2/3 cup'],
  [['1/3 cup', '½ cup'], '1 cup'],
])('rounds %j up to "%s"', (quantities, expected) => {
  expect(sumQuantities(quantities)).toBe(expected);
});

it('keeps different units apart', () => {
  expect(sumQuantities(['15 ml', '2 tsp', '30 ml'])).toBe('45 ml + 2 tsp');
});

it('rejects a quantity without an amount', () => {
  expect(() => sumQuantities(['to taste'])).toThrow('received "to taste"');
});
