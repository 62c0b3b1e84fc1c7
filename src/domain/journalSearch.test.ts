import { createEntry } from '../../test/helpers/journalEntries';
import { filterEntries, getExcerpt } from './journalSearch';
import { getSearchTerms } from './search';

const ENTRIES = [
  createEntry({ id: 'cafe', body: 'The Café wasn’t busy (for once).' }),
  createEntry({ id: 'work', type: 'reflection', body: 'काम at the cafe' }),
  createEntry({ id: 'less', localDate: '2025-12-01', body: 'कम' }),
];

function listMatchingIds({ type = null, month = null, query = '' }) {
  return filterEntries(ENTRIES, {
    type,
    month,
    terms: getSearchTerms(query),
  }).map(entry => entry.id);
}

describe('filterEntries', () => {
  it.each([
    ['ignores case and accents', { query: 'CAFÉ' }, ['cafe', 'work']],
    ['requires every term, in any order', { query: 'busy  cafe' }, ['cafe']],
    ['equates curly and straight apostrophes', { query: "wasn't" }, ['cafe']],
    ['distinguishes Devanagari vowel signs', { query: 'काम' }, ['work']],
    ['reads pattern characters literally', { query: '(for' }, ['cafe']],
    ['ignores a blank query', { query: ' ' }, ['cafe', 'work', 'less']],
    [
      'combines a type and a query',
      { type: 'reflection', query: 'cafe' },
      ['work'],
    ],
    ['selects the month of one year', { month: '2025-12' }, ['less']],
  ])('%s', (_name, filter, expectedIds) => {
    expect(listMatchingIds(filter)).toEqual(expectedIds);
  });
});

describe('getExcerpt', () => {
  it('marks each word that contains a term', () => {
    expect(getExcerpt('The Café\nwas quiet', ['cafe'])).toEqual([
      { text: 'The ', isMatch: false },
      { text: 'Café', isMatch: true },
      { text: ' was quiet', isMatch: false },
    ]);
  });

  it('starts six words before the first match', () => {
    expect(getExcerpt('1 2 3 4 5 6 7 8 tea', ['tea'])[0].text).toBe(
      '...3 4 5 6 7 8 ',
    );
  });
});
