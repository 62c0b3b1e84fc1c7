import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

export const selectNotesBySessionId = createSelector(
  [(state: RootState) => state.journal.records],
  entries =>
    new Map(
      entries
        .filter(entry => entry.sessionId !== null)
        .map(entry => [entry.sessionId, entry]),
    ),
);

/** While the journal loads, only the sessions whose notes are read, so that no listed row grows later. */
export const selectListableSessions = createSelector(
  [
    (state: RootState) => state.sessions.records,
    (state: RootState) => state.journal,
  ],
  (sessions, { status, records }) => {
    if (status !== 'loading') {
      return sessions;
    }
    const oldestEntry = records[records.length - 1];
    return oldestEntry
      ? sessions.filter(({ localDate }) => localDate > oldestEntry.localDate)
      : [];
  },
);
