import {
  findDraft,
  getTargetFields,
  type EntryTarget,
} from '../../domain/journalDraft';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateDraft } from '../../store/thunks/drafts';
import {
  createJournalEntry,
  saveJournalEntry,
} from '../../store/thunks/journal';

interface EntryForm {
  /** The draft's text, or else the saved text. */
  body: string;
  hasChanges: boolean;
  /** True while the typed text exists only in memory. */
  hasDraftFailed: boolean;
  changeBody(body: string): void;
  discardChanges(): void;
  saveEntry(): Promise<void>;
}

/** Stores every change as a draft at once, so a killed process loses nothing. */
export function useEntryForm(target: EntryTarget): EntryForm {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { hasSaveFailed, observeSave } = useSaveStatus();
  const draft = useAppSelector(state => findDraft(state.drafts, target));
  const fields = getTargetFields(target);
  const body = draft?.body ?? fields.body;
  // Whitespace added to a saved entry is a draft too, so leaving must offer to discard it.
  const hasChanges =
    'entry' in target ? body !== fields.body : body.trim() !== '';

  function changeBody(newBody: string): void {
    observeSave(dispatch(updateDraft({ target, body: newBody })));
  }

  return {
    body,
    hasChanges,
    hasDraftFailed: hasSaveFailed && hasChanges,
    changeBody,
    discardChanges: () => changeBody(fields.body),
    saveEntry() {
      const entry =
        'entry' in target ? target.entry : createJournalEntry(clock, fields);
      return dispatch(saveJournalEntry({ ...entry, body }));
    },
  };
}
