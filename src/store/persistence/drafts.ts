import type { JournalDraft } from '../../domain/journalDraft';
import type { Database } from './database';
import { KEY_PREFIXES } from './keys';
import { draftListSchema } from './schemas/journal';

/** One key, so that launch lists no keys and a save clears its draft in the same write. */
export const DRAFTS_KEY = `${KEY_PREFIXES.draft}journal`;

export async function readDrafts(database: Database): Promise<JournalDraft[]> {
  return (await database.readRecord(DRAFTS_KEY, draftListSchema)) ?? [];
}
