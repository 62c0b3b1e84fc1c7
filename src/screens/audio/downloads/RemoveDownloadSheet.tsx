import type { ReactElement } from 'react';
import { getTrack } from '../../../catalog/trackQueries';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { formatBytes } from '../../../domain/format';
import { useAppDispatch } from '../../../store/hooks';
import { removeDownload } from '../../../store/thunks/downloads';
import type { Download } from '../../../types/records';

interface Props {
  download: Download;
  onClose(): void;
}

export function RemoveDownloadSheet({
  download,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      isVisible
      title="Remove this download?"
      message={`This frees ${formatBytes(download.bytes)}. ${getTrack(download.contentId).title} will need a connection to play.`}
      confirmLabel="Remove download"
      confirmVariant="danger"
      cancelLabel="Keep it"
      onConfirm={() => {
        onClose();
        dispatch(removeDownload(download));
      }}
      onCancel={onClose}
    />
  );
}
