import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LinkCard } from '../../components/LinkCard';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/thunks/deleteAllData';

export function DeleteDataCard(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleting = useAsyncAction(async () => {
    await dispatch(deleteAllData());
    showToast('Your data has been deleted');
  });

  /** The open sheet blocks the app, so nothing new can start during the deletion. */
  function closeSheet(): void {
    if (!deleting.isPending) {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <LinkCard
        icon={IconTrash}
        tone="danger"
        title="Delete all my data"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete all your data?"
        message="Your constitution, journal, sessions, check-ins, reminders and downloads will be erased from this phone. This cannot be undone."
        confirmLabel={deleting.hasFailed ? 'Try again' : 'Delete everything'}
        confirmVariant="danger"
        cancelLabel={deleting.hasFailed ? 'Not now' : 'Keep my data'}
        isPending={deleting.isPending}
        onConfirm={deleting.runAction}
        onCancel={closeSheet}
      >
        {deleting.hasFailed ? (
          <ErrorNotice
            title="Deleting didn't finish"
            message="Some of your data is still on this phone. Try again to remove the rest."
          />
        ) : (
          <Notice
            title="Before you delete"
            lines={[
              'Export your journal if you want a copy. A lifetime purchase can be restored afterwards.',
            ]}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
