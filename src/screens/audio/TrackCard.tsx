import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import { memo, type ReactElement } from 'react';
import { getTrackLabel } from '../../catalog/trackQueries';
import { ArtworkCard } from '../../components/ArtworkCard';
import { ContentArtwork } from '../../components/ContentArtwork';
import { IconLabel } from '../../components/IconLabel';
import { WrapRow } from '../../components/WrapRow';
import { formatMinutes } from '../../domain/format';
import { isAtEnd } from '../../domain/listening';
import { useAppSelector } from '../../store/hooks';
import { selectDownload } from '../../store/selectors/downloads';
import { selectEpisodePositionSec } from '../../store/selectors/playback';
import { useTheme } from '../../theme/useTheme';
import type { Track } from '../../types/content';

interface Props {
  track: Track;
}

/** A list card that also shows a finished download and an episode's position. */
export const TrackCard = memo(({ track }: Props): ReactElement => {
  const color = useTheme().colors.primary;
  const isDownloaded = useAppSelector(
    state => selectDownload(state, track.id)?.status === 'done',
  );
  const positionSec = useAppSelector(state =>
    selectEpisodePositionSec(state, track.id),
  );
  const positionProps = isAtEnd(positionSec, track.durationSec)
    ? { icon: IconCircleCheck, label: 'Played' }
    : {
        icon: IconHeadphones,
        label: `${formatMinutes(track.durationSec - positionSec)} left`,
      };
  return (
    <ArtworkCard
      item={track}
      artwork={<ContentArtwork item={track} />}
      overline={getTrackLabel(track)}
      detail={track.subtitle}
    >
      {(positionSec > 0 || isDownloaded) && (
        <WrapRow>
          {positionSec > 0 && <IconLabel {...positionProps} color={color} />}
          {isDownloaded && (
            <IconLabel icon={IconDownload} label="Downloaded" color={color} />
          )}
        </WrapRow>
      )}
    </ArtworkCard>
  );
});
