import { mergeEntries, type EntryChange } from '../../domain/journalMerge';
import type { JournalEntry } from '../../types/records';
import { splitIntoBatches } from '../persistence/batches';
import type { Database, Writer } from '../persistence/database';
import {
  MAX_FILE_BYTES,
  parseJournalFile,
  type JournalFileError,
} from '../persistence/journalFile';
import { getJournalKey, KEY_PREFIXES } from '../persistence/keys';
import { linkEntry, readRituals, toRitualRecord } from '../persistence/ritual';
import { journalEntrySchema } from '../persistence/schemas/journal';
import { journalSlice } from '../slices/journalSlice';
import { ritualSaved } from '../slices/ritualSlice';
import type { AppThunk } from '../store';

/** Each entry can add a ritual day, and either can add an `invalid:` copy: at most 400 keys. */
const ENTRIES_PER_WRITE = 100;

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Of the added and updated entries, the intentions that became reflections. */
  convertedCount: number;
  /** Entries that remain unwritten because storage failed. */
  unsavedCount: number;
}

export type ImportResult =
  | { status: 'cancelled' }
  | { status: 'refused'; error: JournalFileError }
  | ({ status: 'merged' } & ImportCounts);

async function readEntries(
  database: Database,
  keys: string[],
): Promise<JournalEntry[]> {
  const entries: JournalEntry[] = [];
  for (const batch of splitIntoBatches(keys)) {
    entries.push(...(await database.readRecords(batch, journalEntrySchema)));
  }
  return entries;
}

/** Writes the entries atomically with the rituals of their dates. */
function writeBatch(changes: EntryChange[], writer: Writer): AppThunk {
  return async (dispatch, getState, { database }) => {
    const entries = changes.map(change => change.entry);
    // A converted intention was not written as the night's reflection.
    const linkableEntries = changes
      .filter(change => !(change.isNew && change.isConverted))
      .map(change => change.entry);
    const dates = [...new Set(entries.map(entry => entry.localDate))];
    const rituals = (await readRituals(database, dates)).map(ritual =>
      linkableEntries
        .filter(entry => entry.localDate === ritual.date)
        .reduce(linkEntry, ritual),
    );

    await writer.writeRecords(
      Object.fromEntries([
        ...entries.map(entry => [getJournalKey(entry), entry]),
        ...rituals.flatMap(ritual => Object.entries(toRitualRecord(ritual))),
      ]),
    );

    dispatch(journalSlice.actions.recordsUpserted(entries));
    const currentRitual = rituals.find(
      ritual => ritual.date === getState().ritual.date,
    );
    if (currentRitual) {
      dispatch(ritualSaved(currentRitual));
    }
  };
}

/** Stops at the first storage failure. Resolves with the changes that were written. */
function writeChanges(
  changes: EntryChange[],
  writer: Writer,
): AppThunk<Promise<EntryChange[]>> {
  return async dispatch => {
    const savedChanges: EntryChange[] = [];
    for (const batch of splitIntoBatches(changes, ENTRIES_PER_WRITE)) {
      try {
        await dispatch(writeBatch(batch, writer));
      } catch {
        break;
      }
      savedChanges.push(...batch);
    }
    return savedChanges;
  };
}

function mergeIntoJournal(
  importedEntries: JournalEntry[],
): AppThunk<Promise<ImportCounts>> {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async writer => {
      const keys = await database.listKeys(KEY_PREFIXES.journal);
      const storedEntries = await readEntries(database, keys);
      const changes = mergeEntries(storedEntries, importedEntries);
      const savedChanges = await dispatch(writeChanges(changes, writer));
      const addedKeys = savedChanges
        .filter(change => change.isNew)
        .map(change => getJournalKey(change.entry));

      // An added entry can replace an invalid record under the same key.
      if (getState().journal.status === 'loaded') {
        const keyCount = new Set([...keys, ...addedKeys]).size;
        const invalidCount = keyCount - storedEntries.length - addedKeys.length;
        dispatch(journalSlice.actions.loadCompleted({ invalidCount }));
      }
      return {
        addedCount: addedKeys.length,
        updatedCount: savedChanges.length - addedKeys.length,
        unchangedCount: importedEntries.length - changes.length,
        convertedCount: savedChanges.filter(change => change.isConverted)
          .length,
        unsavedCount: changes.length - savedChanges.length,
      };
    });
}

/** Rejects only before the first write, when the file or the stored journal cannot be read. */
export function importJournal(): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { fileSharing }) => {
    const profileId = getState().profile.id;
    const file = await fileSharing.pickTextFile(MAX_FILE_BYTES);
    // "Delete all my data" replaces the profile, and can finish during a slow copy from cloud storage.
    if (file.status === 'cancelled' || getState().profile.id !== profileId) {
      return { status: 'cancelled' };
    }
    if (file.status === 'tooLarge') {
      return { status: 'refused', error: { cause: 'tooLarge' } };
    }
    const parsedFile = parseJournalFile(file.text);
    if ('error' in parsedFile) {
      return { status: 'refused', error: parsedFile.error };
    }
    const counts = await dispatch(mergeIntoJournal(parsedFile.entries));
    return { status: 'merged', ...counts };
  };
}
