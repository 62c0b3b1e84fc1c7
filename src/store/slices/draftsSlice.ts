import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  omitDraft,
  type EntryTarget,
  type JournalDraft,
} from '../../domain/journalDraft';

const initialState: JournalDraft[] = [];

/** Most recently edited first. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged: (drafts, { payload }: PayloadAction<JournalDraft>) => [
      payload,
      ...omitDraft(drafts, payload.target),
    ],
    draftRemoved: (drafts, { payload }: PayloadAction<EntryTarget>) =>
      omitDraft(drafts, payload),
  },
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
