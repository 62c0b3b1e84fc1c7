import IconFileText from '@tabler/icons-react-native/IconFileText';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getTrackLabel } from '../../../catalog/trackQueries';
import { AppText } from '../../../components/AppText';
import { WrapRow } from '../../../components/WrapRow';
import { formatMinutes } from '../../../domain/format';
import { useAppSelector } from '../../../store/hooks';
import { selectDownload } from '../../../store/selectors/downloads';
import { onDarkColors } from '../../../theme/colors';
import type { Track } from '../../../types/content';
import { DownloadFailure } from '../downloads/DownloadFailure';
import { DownloadToggle } from './DownloadToggle';
import { PillButton } from './PillButton';
import { TranscriptSheet } from './TranscriptSheet';

interface Props {
  track: Track;
}

export const TrackDetails = memo(({ track }: Props): ReactElement => {
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const download = useAppSelector(state => selectDownload(state, track.id));
  return (
    <>
      <View>
        <AppText variant="overline" align="center" color={onDarkColors.accent}>
          {`${getTrackLabel(track)} · ${formatMinutes(track.durationSec)}`}
        </AppText>
        <AppText
          variant="screenTitle"
          role="heading"
          align="center"
          color={onDarkColors.text}
        >
          {track.title}
        </AppText>
        <AppText align="center" color={onDarkColors.textSecondary}>
          {track.subtitle}
        </AppText>
      </View>
      {track.cautions.length > 0 && (
        <AppText variant="caption" align="center" color={onDarkColors.accent}>
          {track.cautions.join(' ')}
        </AppText>
      )}
      <WrapRow justify="center">
        <DownloadToggle track={track} download={download} />
        <PillButton
          icon={IconFileText}
          label="Transcript"
          onPress={() => setIsTranscriptOpen(true)}
        />
      </WrapRow>
      {download?.status === 'failed' && <DownloadFailure align="center" />}
      {isTranscriptOpen && (
        <TranscriptSheet
          track={track}
          onClose={() => setIsTranscriptOpen(false)}
        />
      )}
    </>
  );
});
