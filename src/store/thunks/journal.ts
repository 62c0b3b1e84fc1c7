import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { isRitualType } from '../../domain/journal';
import { omitDraft, type EntryTarget } from '../../domain/journalDraft';
import { cacheSearchTexts } from '../../domain/journalSearch';
import type { Clock } from '../../services/Clock';
import type { LocalDate } from '../../types/ayurveda';
import type { JournalEntry } from '../../types/records';
import { getStorableDrafts } from '../persistence/drafts';
import { FIXED_KEYS, getJournalKey, KEY_PREFIXES } from '../persistence/keys';
import {
  linkEntry,
  readRitual,
  toRitualRecord,
  unlinkEntry,
} from '../persistence/ritual';
import { journalEntrySchema } from '../persistence/schemas/journal';
import { draftRemoved } from '../slices/draftsSlice';
import { journalSlice } from '../slices/journalSlice';
import { ritualSaved } from '../slices/ritualSlice';
import type { AppThunk } from '../store';
import { loadCollection } from './loadCollection';

export function loadJournal(): AppThunk {
  return loadCollection(
    journalSlice,
    KEY_PREFIXES.journal,
    journalEntrySchema,
    cacheSearchTexts,
  );
}

export function createJournalEntry(
  clock: Clock,
  fields: Pick<JournalEntry, 'type' | 'body' | 'localDate' | 'sessionId'>,
): JournalEntry {
  const createdAt = new Date(clock.getNowMs()).toISOString();
  return { id: createUuid(), ...fields, createdAt, updatedAt: createdAt };
}

/** `updatedAt` increases even when the clock was set back, because import keeps the later edit. */
function replaceBody(
  entry: JournalEntry,
  body: string,
  nowMs: number,
): JournalEntry {
  const updatedAtMs = Math.max(nowMs, Date.parse(entry.updatedAt) + 1);
  return { ...entry, body, updatedAt: new Date(updatedAtMs).toISOString() };
}

/**
 * Stores the entry, updates its date's ritual and clears its draft in one write.
 * A new intention for a date that has one replaces that intention's text.
 */
export function saveJournalEntry(editedEntry: JournalEntry): AppThunk {
  return (dispatch, getState, { clock, database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const { type, body, localDate, sessionId } = editedEntry;
      const [storedEntry, storedRitual] = await Promise.all([
        database.readRecord(getJournalKey(editedEntry), journalEntrySchema),
        isRitualType(type) ? readRitual(database, localDate) : null,
      ]);
      const previousEntry =
        storedEntry ?? (type === 'intention' ? storedRitual?.intention : null);
      const entry = v.parse(
        journalEntrySchema,
        previousEntry
          ? replaceBody(previousEntry, body, clock.getNowMs())
          : editedEntry,
      );
      const ritual = storedRitual && linkEntry(storedRitual, entry);
      const draftTarget: EntryTarget = storedEntry
        ? { entry }
        : { type, localDate, sessionId: sessionId ?? undefined };

      await writeRecords({
        ...(ritual && toRitualRecord(ritual)),
        [getJournalKey(entry)]: entry,
        [FIXED_KEYS.draft]: getStorableDrafts(
          omitDraft(getState().drafts, draftTarget),
        ),
      });

      dispatch(journalSlice.actions.recordsUpserted([entry]));
      if (ritual) {
        dispatch(ritualSaved(ritual));
      }
      dispatch(draftRemoved(draftTarget));
    });
}

/**
 * Storage cannot write and remove atomically. The copies of the text in the ritual
 * day and the draft go first, so that a failure of either step keeps the entry.
 */
export function deleteJournalEntry(entry: JournalEntry): AppThunk {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async ({ removeRecords, writeRecords }) => {
      const ritual = await readRitual(database, entry.localDate);
      const isRitualIntention = ritual.intention?.id === entry.id;

      await writeRecords({
        ...(isRitualIntention &&
          toRitualRecord({ ...ritual, intention: { ...entry, body: '' } })),
        [FIXED_KEYS.draft]: getStorableDrafts(
          omitDraft(getState().drafts, { entry }),
        ),
      });
      await removeRecords([getJournalKey(entry)]);

      dispatch(journalSlice.actions.recordRemoved(entry.id));
      dispatch(ritualSaved(unlinkEntry(ritual, entry)));
      dispatch(draftRemoved({ entry }));
    });
}

export function readIntention(
  localDate: LocalDate,
): AppThunk<Promise<JournalEntry | null>> {
  return async (_dispatch, _getState, { database }) =>
    (await readRitual(database, localDate)).intention;
}
