import { getItem } from '../catalog/queries';
import { filterHerbsAndRecipes, widenFilter } from './herbsAndRecipes';

const ITEMS = [
  getItem('recipe', 'golden-mung-kitchari'),
  getItem('herb', 'ginger'),
  getItem('herb', 'brahmi'),
  getItem('herb', 'licorice'),
];
const PITTA_PROFILE = {
  primaryDosha: 'pitta',
  secondaryDosha: null,
  lifetimeUnlocked: false,
};

function listMatchingIds(filter, profile = PITTA_PROFILE) {
  return filterHerbsAndRecipes(
    ITEMS,
    { query: '', category: 'all', showsEverything: true, ...filter },
    'hemanta',
    profile,
  ).map(item => item.id);
}

describe('filterHerbsAndRecipes', () => {
  it('keeps only what suits both the dosha and the season', () => {
    expect(listMatchingIds({ showsEverything: false })).toEqual([
      'golden-mung-kitchari',
      'licorice',
    ]);
  });

  it.each(['khichdi', 'cilantro', 'moong'])(
    'finds a recipe by the synonym "%s"',
    query => {
      expect(listMatchingIds({ query })).toEqual(['golden-mung-kitchari']);
    },
  );

  it('filters by season alone without a dosha', () => {
    const profile = { ...PITTA_PROFILE, primaryDosha: null };

    expect(listMatchingIds({ showsEverything: false }, profile)).toEqual([
      'golden-mung-kitchari',
      'ginger',
      'licorice',
    ]);
  });

  it("lists other doshas' items last when showing everything", () => {
    expect(listMatchingIds({})).toEqual([
      'golden-mung-kitchari',
      'brahmi',
      'licorice',
      'ginger',
    ]);
  });

  it.each([
    ['herb', ['brahmi', 'licorice', 'ginger']],
    ['main', ['golden-mung-kitchari']],
    ['drink', []],
  ])('keeps only the category %s', (category, expectedIds) => {
    expect(listMatchingIds({ category })).toEqual(expectedIds);
  });

  it.each([
    ['a name', 'liquorice', ['licorice']],
    ['a subtitle', 'yashtimadhu', ['licorice']],
    ['a Latin name', 'bacopa', ['brahmi']],
    ['an ingredient', 'turmeric', ['golden-mung-kitchari']],
    ['every term, in any order', 'ginger mung', ['golden-mung-kitchari']],
    ['whatever the case and accents', ' BRĀHMĪ ', ['brahmi']],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(listMatchingIds({ query })).toEqual(expectedIds);
  });

  it('ranks a match in the title above a match in the ingredients', () => {
    expect(listMatchingIds({ query: 'ginger' })).toEqual([
      'ginger',
      'golden-mung-kitchari',
    ]);
  });
});

describe('widenFilter', () => {
  it('keeps the category when there is no query', () => {
    expect(
      widenFilter({ query: '', category: 'sweet', showsEverything: false }),
    ).toEqual({ query: '', category: 'sweet', showsEverything: true });
  });

  it('searches every category when there is a query', () => {
    expect(
      widenFilter({ query: 'rice', category: 'sweet', showsEverything: false }),
    ).toEqual({ query: 'rice', category: 'all', showsEverything: true });
  });
});
