import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import type { JournalEntryType } from '../../../domain/journal';
import type { EntryFilter } from '../../../domain/journalSearch';
import { getSearchTerms } from '../../../domain/search';
import type { YearMonth } from '../../../domain/yearMonth';

export interface JournalFilterState {
  /** Lags behind the controls, so that the list never delays a tap or a keystroke. */
  filter: EntryFilter;
  query: string;
  type: JournalEntryType | null;
  setQuery(query: string): void;
  setType(type: JournalEntryType | null): void;
  setMonth(month: YearMonth | null): void;
  clearFilter(): void;
}

const NO_SELECTION: Omit<EntryFilter, 'terms'> = { type: null, month: null };

export function useJournalFilter(): JournalFilterState {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => getSearchTerms(deferredQuery), [deferredQuery]);
  const [selection, setSelection] = useState(NO_SELECTION);
  const [appliedSelection, setAppliedSelection] = useState(NO_SELECTION);
  // Not a deferred value: each batch of a loading journal would restart its render.
  useEffect(() => setAppliedSelection(selection), [selection]);

  const filter = useMemo(
    () => ({ ...appliedSelection, terms }),
    [appliedSelection, terms],
  );
  return {
    filter,
    query,
    type: selection.type,
    setQuery,
    setType: type => setSelection({ ...selection, type }),
    setMonth: month => setSelection({ ...selection, month }),
    clearFilter() {
      setQuery('');
      setSelection(NO_SELECTION);
    },
  };
}
