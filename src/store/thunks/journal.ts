import { v4 as createUuid } from 'uuid';
import { findBodyError } from '../../domain/journal';
import type { Clock } from '../../services/Clock';
import type { JournalEntry } from '../../types/records';
import { getJournalKey, KEY_PREFIXES } from '../persistence/keys';
import { readRitual, toRitualRecord } from '../persistence/ritual';
import { journalEntrySchema } from '../persistence/schemas/journal';
import { journalSlice } from '../slices/journalSlice';
import { ritualSaved } from '../slices/ritualSlice';
import type { AppThunk } from '../store';
import { loadCollection } from './loadCollection';

export function loadJournal(): AppThunk {
  return loadCollection(journalSlice, KEY_PREFIXES.journal, journalEntrySchema);
}

export function createJournalEntry(
  clock: Clock,
  fields: Pick<JournalEntry, 'type' | 'body' | 'localDate' | 'sessionId'>,
): JournalEntry {
  const createdAt = new Date(clock.getNowMs()).toISOString();
  return { id: createUuid(), ...fields, createdAt, updatedAt: createdAt };
}

/** An intention or reflection also becomes that moment of its date's ritual. */
export function saveJournalEntry(editedEntry: JournalEntry): AppThunk {
  return (dispatch, _getState, { clock, database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const bodyError = findBodyError(editedEntry.type, editedEntry.body);
      if (bodyError !== null) {
        throw new RangeError(
          `body of entry ${editedEntry.id} is invalid: ${bodyError}`,
        );
      }
      const entry = {
        ...editedEntry,
        updatedAt: new Date(clock.getNowMs()).toISOString(),
      };
      const isRitualEntry =
        entry.type === 'intention' || entry.type === 'reflection';
      const ritual = isRitualEntry
        ? {
            ...(await readRitual(database, entry.localDate)),
            [entry.type]: entry,
          }
        : null;

      await writeRecords({
        ...(ritual && toRitualRecord(ritual)),
        [getJournalKey(entry)]: entry,
      });

      dispatch(journalSlice.actions.recordsUpserted([entry]));
      if (ritual) {
        dispatch(ritualSaved(ritual));
      }
    });
}
