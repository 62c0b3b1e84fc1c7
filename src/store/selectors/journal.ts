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
