import { catalog } from '.';
import { findItem, getItem, listItems } from './queries';

it('has unique ids', () => {
  const ids = catalog.items.map(item => item.id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

it.each([
  ['technique', 5],
  ['soundscape', 2],
  ['meditation', 3],
  ['recipe', 10],
  ['guideChapter', 4],
  ['episode', 3],
  ['herb', 18],
  ['seasonPractice', 36],
  ['wisdom', 120],
])('has a free %s count of %i', (type, expectedCount) => {
  expect(listItems(type).filter(item => !item.locked)).toHaveLength(
    expectedCount,
  );
});

it('resolves the herbs of every recipe', () => {
  const herbIds = listItems('recipe').flatMap(recipe => recipe.herbIds);

  expect(herbIds.filter(id => findItem(id)?.type !== 'herb')).toEqual([]);
});

it('resolves the links of every chapter', () => {
  const links = listItems('guideChapter')
    .flatMap(chapter => chapter.blocks)
    .filter(block => block.kind === 'contentLink');

  expect(links.filter(link => findItem(link.contentId) === undefined)).toEqual(
    [],
  );
});

it('uses only characters that Poppins has', () => {
  expect(JSON.stringify(catalog).match(/[^ -~½¼¾°×·é]/g)).toBeNull();
});

it('rejects an id of another type', () => {
  expect(() => getItem('recipe', 'tulsi')).toThrow(
    'The catalog has no recipe with id "tulsi"',
  );
});
