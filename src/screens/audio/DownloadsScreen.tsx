import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { GradientCard } from '../../components/GradientCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { Section } from '../../components/Section';
import { formatBytes, formatCount } from '../../domain/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectDownloadedBytes,
  selectDownloads,
} from '../../store/selectors/downloads';
import { removeAllDownloads } from '../../store/thunks/downloads';
import { onDarkColors } from '../../theme/colors';
import { DownloadRow } from './downloads/DownloadRow';
import { NoDownloads } from './downloads/NoDownloads';

export function DownloadsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const downloads = useAppSelector(selectDownloads);
  const byteCount = useAppSelector(selectDownloadedBytes);
  const [isConfirming, setIsConfirming] = useState(false);
  const removing = useAsyncAction(async () => {
    await dispatch(removeAllDownloads());
    setIsConfirming(false);
  });
  const doneCount = downloads.filter(({ status }) => status === 'done').length;

  return (
    <StackScreen title="Downloads">
      {downloads.length === 0 ? (
        <NoDownloads />
      ) : (
        <>
          <GradientCard overline="Space used">
            <AppText variant="screenTitle" color={onDarkColors.text}>
              {formatBytes(byteCount)}
            </AppText>
            <AppText variant="detail" color={onDarkColors.textSecondary}>
              {`${formatCount(doneCount, 'recording')} on this phone`}
            </AppText>
          </GradientCard>
          <Section title="Recordings">
            {downloads.map(download => (
              <DownloadRow key={download.contentId} download={download} />
            ))}
          </Section>
          <Button
            label="Remove all downloads"
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove all downloads?"
        message="Meditations and episodes will need a connection to play. You can download them again at any time."
        confirmLabel="Remove all"
        confirmVariant="danger"
        cancelLabel="Keep them"
        isPending={removing.isPending}
        onConfirm={removing.runAction}
        onCancel={() => setIsConfirming(false)}
      >
        {removing.hasFailed && (
          <ErrorNotice
            title="Some files are still here"
            message="Try again in a moment."
          />
        )}
      </ConfirmSheet>
    </StackScreen>
  );
}
