import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTrack } from '../../../catalog/trackQueries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { TrackThumbnail } from '../../../components/TrackThumbnail';
import { formatBytes, formatMinutes } from '../../../domain/format';
import { useAccess } from '../../../hooks/useAccess';
import { useContentNavigation } from '../../../hooks/useContentNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDownloadPercent } from '../../../store/selectors/downloads';
import { downloadTrack, removeDownload } from '../../../store/thunks/downloads';
import type { Download } from '../../../types/records';
import { DownloadFailure } from './DownloadFailure';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

interface Props {
  download: Download;
}

export function DownloadRow({ download }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { openContent } = useContentNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const percent = useAppSelector(state =>
    selectDownloadPercent(state, download),
  );
  const track = getTrack(download.contentId);
  const isAccessible = useAccess(track);
  const { status } = download;
  const isActive = status === 'queued' || status === 'downloading';
  const size = formatBytes(download.bytes);
  const details: Record<Download['status'], string> = {
    queued: `Queued · ${size}`,
    downloading: `${percent}% of ${size}`,
    done: `${isAccessible ? formatMinutes(track.durationSec) : 'Part of Lifetime'} · ${size}`,
    failed: size,
  };

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          onPress={() => openContent(track)}
          style={[styles.row, styles.flexible]}
        >
          <TrackThumbnail track={track} size={56} />
          <View style={styles.flexible}>
            <AppText variant="cardTitle">{track.title}</AppText>
            <AppText variant="detail">{details[status]}</AppText>
          </View>
        </Touchable>
        <IconButton
          icon={isActive ? IconX : IconTrash}
          label={`${isActive ? 'Cancel' : 'Remove'} ${track.title}`}
          onPress={() =>
            status === 'done'
              ? setIsConfirming(true)
              : dispatch(removeDownload(download))
          }
        />
      </View>
      {status === 'downloading' && (
        <ProgressBar label={`Downloading ${track.title}`} percent={percent} />
      )}
      {status === 'failed' && <DownloadFailure />}
      {status === 'failed' && isAccessible && (
        <Button
          label="Retry download"
          icon={IconRefresh}
          variant="secondary"
          onPress={() => dispatch(downloadTrack(track))}
        />
      )}
      {isConfirming && (
        <RemoveDownloadSheet
          download={download}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});
