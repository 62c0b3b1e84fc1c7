import type { JournalEntry } from '../../types/records';
import { serializeJournalFiles } from '../persistence/journalFile';
import { KEY_PREFIXES } from '../persistence/keys';
import { readCollection } from '../persistence/readCollection';
import { journalEntrySchema } from '../persistence/schemas/journal';
import type { AppThunk } from '../store';

export interface ExportResult {
  status: 'shared' | 'dismissed' | 'empty';
  entryCount: number;
  /** Stored entries that failed validation, and so are in no file. */
  invalidCount: number;
  sharedFileCount: number;
}

export function exportJournal(): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, _getState, { clock, database, fileSharing }) => {
    const entries: JournalEntry[] = [];
    const { invalidCount } = await readCollection(
      database,
      KEY_PREFIXES.journal,
      journalEntrySchema,
      batch => entries.push(...batch),
    );
    // Rejects if "Delete all my data" started during the last batch, so no file follows it.
    await database.runExclusive(() => Promise.resolve());

    const counts = { entryCount: entries.length, invalidCount };
    if (entries.length === 0) {
      return { status: 'empty', ...counts, sharedFileCount: 0 };
    }
    const nowMs = clock.getNowMs();
    const baseName = `sandhya-journal-${clock.toLocalTime(nowMs).localDate}`;
    const texts = serializeJournalFiles(
      entries.reverse(),
      new Date(nowMs).toISOString(),
    );
    for (const [index, text] of texts.entries()) {
      const suffix = texts.length > 1 ? `-${index + 1}-of-${texts.length}` : '';
      const status = await fileSharing.shareJsonFile(
        `${baseName}${suffix}.json`,
        text,
      );
      if (status === 'dismissed') {
        return { status, ...counts, sharedFileCount: index };
      }
    }
    return { status: 'shared', ...counts, sharedFileCount: texts.length };
  };
}
