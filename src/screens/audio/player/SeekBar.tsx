import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Slider } from '../../../components/player/Slider';
import { formatTimecode } from '../../../domain/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectIsBuffering,
  selectPositionSec,
} from '../../../store/selectors/playback';
import { seekTrack } from '../../../store/thunks/playback';
import { onDarkColors } from '../../../theme/colors';

interface Props {
  durationSec: number;
  /** How far one screen-reader swipe seeks. */
  stepSec: number;
}

const TEXT_PROPS = {
  variant: 'caption',
  color: onDarkColors.textSecondary,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

export function SeekBar({ durationSec, stepSec }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const positionSec = useAppSelector(selectPositionSec);
  const isBuffering = useAppSelector(selectIsBuffering);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const shownSec = dragSec ?? positionSec;

  function commitSeek(fraction: number): void {
    setDragSec(null);
    dispatch(seekTrack(Math.round(fraction * durationSec)));
  }

  return (
    <View>
      <Slider
        label="Position"
        fraction={positionSec / durationSec}
        valueText={`${formatTimecode(shownSec)} of ${formatTimecode(durationSec)}`}
        step={stepSec / durationSec}
        onDrag={fraction => setDragSec(Math.round(fraction * durationSec))}
        onCommit={commitSeek}
      />
      <View style={styles.labels}>
        <AppText {...TEXT_PROPS} style={styles.timecode}>
          {formatTimecode(shownSec)}
        </AppText>
        {isBuffering && (
          <ActivityIndicator aria-hidden color={onDarkColors.accent} />
        )}
        <AppText {...TEXT_PROPS}>
          {isBuffering ? 'Buffering' : 'Synthesised voice'}
        </AppText>
        <AppText {...TEXT_PROPS} align="right" style={styles.timecode}>
          {`-${formatTimecode(durationSec - shownSec)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 20,
    marginTop: -8,
    marginBottom: 8,
    paddingHorizontal: 9,
    pointerEvents: 'none',
  },
  timecode: { flex: 1 },
});
