import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  omitDraft,
  type EntryTarget,
  type JournalDraft,
} from '../../domain/journalDraft';
import { launchRecordsLoaded } from '../actions';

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
  extraReducers: builder =>
    builder.addCase(
      launchRecordsLoaded,
      (_drafts, action) => action.payload.drafts,
    ),
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
