import { useDeferredValue, useMemo, useState } from 'react';
import type { JournalEntryType } from '../../../domain/journal';
import type { EntryFilter } from '../../../domain/journalSearch';
import { getSearchTerms } from '../../../domain/search';
import type { YearMonth } from '../../../domain/yearMonth';

export interface JournalFilterState {
  filter: EntryFilter;
  query: string;
  setQuery(query: string): void;
  setType(type: JournalEntryType | null): void;
  setMonth(month: YearMonth | null): void;
  clearFilter(): void;
}

export function useJournalFilter(): JournalFilterState {
  const [query, setQuery] = useState('');
  const [type, setType] = useState<JournalEntryType | null>(null);
  const [month, setMonth] = useState<YearMonth | null>(null);
  // The field shows each keystroke before the list follows it.
  const deferredQuery = useDeferredValue(query);
  const filter = useMemo(
    () => ({ type, month, terms: getSearchTerms(deferredQuery) }),
    [type, month, deferredQuery],
  );
  return {
    filter,
    query,
    setQuery,
    setType,
    setMonth,
    clearFilter() {
      setQuery('');
      setType(null);
      setMonth(null);
    },
  };
}
