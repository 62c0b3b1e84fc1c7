import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTrack } from '../catalog/trackQueries';
import { formatTimecode } from '../domain/format';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useContentNavigation } from '../hooks/useContentNavigation';
import { useTrackToggle } from '../hooks/useTrackToggle';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectCompletedSession,
  selectHasSaveFailed,
  selectIsBuffering,
  selectPlaybackStatus,
  selectPositionSec,
} from '../store/selectors/playback';
import { stopTrack } from '../store/thunks/playback';
import { savePlayback } from '../store/thunks/playbackProgress';
import { onDarkColors } from '../theme/colors';
import { radii, sizes } from '../theme/layout';
import { trackColors } from '../theme/trackColors';
import { useTheme } from '../theme/useTheme';
import type { Session } from '../types/records';
import { AppText } from './AppText';
import { IconButton, type IconAction } from './IconButton';
import { Touchable } from './Touchable';
import { TrackThumbnail } from './TrackThumbnail';

interface Props {
  trackId: string;
}

/** The bar covers other content, so its two lines grow only a little with the text size. */
const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function NowPlayingBar({ trackId }: Props): ReactElement {
  const { shadows } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { openContent } = useContentNavigation();
  const toggleAction = useTrackToggle(trackId);
  const status = useAppSelector(state => selectPlaybackStatus(state, trackId));
  const positionSec = useAppSelector(selectPositionSec);
  const isBuffering = useAppSelector(selectIsBuffering);
  const completedSession = useAppSelector(selectCompletedSession);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const track = getTrack(trackId);

  function getDetail(): string {
    if (completedSession !== null) {
      return hasSaveFailed ? "That didn't save" : 'Session complete';
    }
    if (status === 'unavailable') {
      return 'No connection';
    }
    return isBuffering
      ? 'Buffering'
      : `${formatTimecode(track.durationSec - positionSec)} left`;
  }

  function getSessionAction({ id, localDate }: Session): IconAction {
    if (hasSaveFailed) {
      return {
        icon: IconRefresh,
        label: 'Try again',
        onPress: () => dispatch(savePlayback()),
      };
    }
    return {
      icon: IconPencil,
      label: 'Add a session note',
      onPress() {
        dispatch(stopTrack());
        navigation.push('JournalEditor', {
          type: 'sessionNote',
          localDate,
          sessionId: id,
        });
      },
    };
  }

  const sessionAction = completedSession && getSessionAction(completedSession);
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: trackColors[track.scene],
          boxShadow: shadows.floating,
        },
      ]}
    >
      <Touchable
        accessibilityHint={sessionAction?.label ?? 'Opens the player'}
        onPress={sessionAction?.onPress ?? (() => openContent(track))}
        style={styles.summary}
      >
        <TrackThumbnail track={track} size={sizes.touchTarget} />
        <View style={styles.texts}>
          <AppText
            variant="cardTitle"
            color={onDarkColors.text}
            {...TEXT_LIMITS}
          >
            {track.title}
          </AppText>
          <AppText
            variant="caption"
            color={onDarkColors.textSecondary}
            {...TEXT_LIMITS}
          >
            {getDetail()}
          </AppText>
        </View>
      </Touchable>
      <IconButton {...(sessionAction ?? toggleAction)} backdrop="dark" />
      <IconButton
        icon={IconX}
        label={sessionAction ? 'Dismiss' : 'Stop'}
        backdrop="dark"
        onPress={() => dispatch(stopTrack())}
      />
      <View style={styles.progressTrack}>
        <View
          style={[
            styles.progress,
            { width: `${(positionSec / track.durationSec) * 100}%` },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 8,
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderColor: onDarkColors.control,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  progressTrack: {
    position: 'absolute',
    left: radii.largeCard,
    right: radii.largeCard,
    bottom: 0,
    backgroundColor: onDarkColors.track,
  },
  progress: { height: 2, backgroundColor: onDarkColors.accent },
});
