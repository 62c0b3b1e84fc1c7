import type { JournalDraft } from '../../domain/journalDraft';
import type { Database } from './database';
import { FIXED_KEYS } from './keys';
import { draftListSchema } from './schemas/journal';

/** Omits blank drafts, which would make a saved entry open as if its text were gone. */
export async function readDrafts(database: Database): Promise<JournalDraft[]> {
  const drafts = await database.readRecord(FIXED_KEYS.draft, draftListSchema);
  return drafts?.filter(draft => draft.body.trim() !== '') ?? [];
}

/** Android cannot read back a value above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MAX_STORED_LENGTH = 500_000;

/** The drafts that fit in one record. The others stay in memory only. */
export function getStorableDrafts(
  drafts: readonly JournalDraft[],
): JournalDraft[] {
  const storableDrafts: JournalDraft[] = [];
  let totalLength = 0;
  // Oldest first, so that a long paste never displaces a draft that is already stored.
  for (const draft of [...drafts].reverse()) {
    const { length } = JSON.stringify(draft);
    if (totalLength + length <= MAX_STORED_LENGTH) {
      totalLength += length;
      storableDrafts.unshift(draft);
    }
  }
  return storableDrafts;
}
