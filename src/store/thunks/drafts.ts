import { getTargetFields, type JournalDraft } from '../../domain/journalDraft';
import { getStorableDrafts } from '../persistence/drafts';
import { FIXED_KEYS } from '../persistence/keys';
import { draftChanged, draftRemoved } from '../slices/draftsSlice';
import type { AppThunk } from '../store';

/**
 * Text equal to the saved text removes the draft. The store changes before the
 * write, because a text field shows it and must keep it when the write fails.
 */
export function updateDraft(draft: JournalDraft): AppThunk {
  return (dispatch, getState, { database }) => {
    dispatch(
      draft.body === getTargetFields(draft.target).body
        ? draftRemoved(draft.target)
        : draftChanged(draft),
    );
    return database.runExclusive(async ({ writeRecords }) => {
      const { drafts } = getState();
      const storableDrafts = getStorableDrafts(drafts);
      await writeRecords({ [FIXED_KEYS.draft]: storableDrafts });
      if (storableDrafts.length < drafts.length) {
        throw new RangeError(
          `Only ${storableDrafts.length} of ${drafts.length} drafts fit in ${FIXED_KEYS.draft}`,
        );
      }
    });
  };
}
