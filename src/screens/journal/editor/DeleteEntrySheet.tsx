import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { showToast } from '../../../components/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { deleteJournalEntry } from '../../../store/thunks/journal';
import type { JournalEntry } from '../../../types/records';

interface Props {
  entry: JournalEntry;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteEntrySheet({
  entry,
  onDeleted,
  onCancel,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const deleting = useAsyncAction(async () => {
    await dispatch(deleteJournalEntry(entry));
    showToast('Entry deleted');
    onDeleted();
  });
  return (
    <ConfirmSheet
      isVisible
      title="Delete this entry?"
      message={
        entry.type === 'intention'
          ? "It will leave your journal and that day's ritual. This can't be undone."
          : "It will leave your journal. This can't be undone."
      }
      confirmLabel="Delete"
      confirmVariant="danger"
      cancelLabel="Keep it"
      isPending={deleting.isPending}
      onConfirm={deleting.runAction}
      onCancel={onCancel}
    >
      {deleting.hasFailed && <ErrorNotice title="Deleting didn't finish" />}
    </ConfirmSheet>
  );
}
