import type { JournalEntry } from '../types/records';
import type { JournalEntryType } from './journal';
import { containsAllTerms, normalizeSearchText } from './search';
import type { YearMonth } from './yearMonth';

export interface EntryFilter {
  type: JournalEntryType | null;
  month: YearMonth | null;
  terms: readonly string[];
}

interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

const LEADING_WORD_COUNT = 6;
const EXCERPT_WORD_COUNT = 80;

/** An edit creates a new entry object, so each version is normalised once. */
const searchTextsByEntry = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTextsByEntry.get(entry);
  if (searchText === undefined) {
    searchText = normalizeSearchText(entry.body);
    searchTextsByEntry.set(entry, searchText);
  }
  return searchText;
}

/** Called per loaded batch, so that the first search does not normalise the whole journal. */
export function cacheSearchTexts(entries: readonly JournalEntry[]): void {
  entries.forEach(getSearchText);
}

export function isFilterActive({ type, month, terms }: EntryFilter): boolean {
  return type !== null || month !== null || terms.length > 0;
}

export function filterEntries(
  entries: readonly JournalEntry[],
  filter: EntryFilter,
): readonly JournalEntry[] {
  if (!isFilterActive(filter)) {
    return entries;
  }
  const { type, month, terms } = filter;
  return entries.filter(
    entry =>
      (type === null || entry.type === type) &&
      (month === null || entry.localDate.startsWith(month)) &&
      (terms.length === 0 || containsAllTerms(getSearchText(entry), terms)),
  );
}

/** The text from shortly before the first word that contains one of `terms`, on one line. */
export function getExcerpt(
  body: string,
  terms: readonly string[],
): ExcerptPart[] {
  function containsTerm(word: string): boolean {
    return terms.some(term => normalizeSearchText(word).includes(term));
  }

  const words = body.trim().split(/\s+/);
  const startIndex = Math.max(
    0,
    words.findIndex(containsTerm) - LEADING_WORD_COUNT,
  );
  const parts: ExcerptPart[] = [];
  let plainText = startIndex > 0 ? '...' : '';
  words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .forEach((word, index) => {
      plainText += index > 0 ? ' ' : '';
      if (containsTerm(word)) {
        parts.push(
          { text: plainText, isMatch: false },
          { text: word, isMatch: true },
        );
        plainText = '';
      } else {
        plainText += word;
      }
    });
  return [...parts, { text: plainText, isMatch: false }].filter(
    part => part.text !== '',
  );
}
