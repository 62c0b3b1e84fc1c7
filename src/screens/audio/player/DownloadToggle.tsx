import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDownloadPercent } from '../../../store/selectors/downloads';
import { downloadTrack, removeDownload } from '../../../store/thunks/downloads';
import type { Track } from '../../../types/content';
import type { Download } from '../../../types/records';
import { RemoveDownloadSheet } from '../downloads/RemoveDownloadSheet';
import { PillButton, type PillButtonProps } from './PillButton';

interface Props {
  track: Track;
  download: Download | undefined;
}

export function DownloadToggle({ track, download }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const percent = useAppSelector(state =>
    selectDownloadPercent(state, download),
  );

  function startDownload(): void {
    dispatch(downloadTrack(track));
  }

  function getButtonProps(): PillButtonProps {
    switch (download?.status) {
      case undefined:
        return {
          icon: IconDownload,
          label: 'Download',
          onPress: startDownload,
        };
      case 'failed':
        return {
          icon: IconRefresh,
          label: 'Retry download',
          onPress: startDownload,
        };
      case 'queued':
      case 'downloading':
        return {
          icon: IconX,
          label: download.status === 'queued' ? 'Queued' : `Saving ${percent}%`,
          hint: 'Cancels the download',
          progressPercent: percent,
          onPress: () => dispatch(removeDownload(download)),
        };
      case 'done':
        return {
          icon: IconCircleCheck,
          label: 'Downloaded',
          hint: 'Removes the download',
          onPress: () => setIsConfirming(true),
        };
    }
  }

  return (
    <>
      <PillButton {...getButtonProps()} />
      {isConfirming && download && (
        <RemoveDownloadSheet
          download={download}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
