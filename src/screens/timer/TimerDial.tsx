import IconBell from '@tabler/icons-react-native/IconBell';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { LotusMark } from '../../components/illustrations/LotusMark';
import { ProgressRing } from '../../components/player/ProgressRing';
import {
  countElapsedIntervals,
  findNextBellOffsetSec,
  type BellSchedule,
} from '../../domain/bellSchedule';
import { formatCount, formatTimecode } from '../../domain/format';
import type { TimerRun } from '../../store/slices/timerSlice';
import { onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { fonts } from '../../theme/typography';
import { BellMarks } from './BellMarks';
import { describeDuration } from './describeDuration';
import { useElapsedSec } from './useElapsedSec';

interface Props {
  run: TimerRun;
  isTimeHidden: boolean;
}

const STROKE_WIDTH = 5;
const MAX_RING_SIZE = 360;

function describeNextBell(
  schedule: BellSchedule,
  elapsedSec: number,
): string | null {
  const offsetSec = findNextBellOffsetSec(schedule, elapsedSec);
  if (offsetSec === null) {
    return null;
  }
  const bellName =
    offsetSec === schedule.durationSec ? 'Closing bell' : 'Next bell';
  return `${bellName} in ${formatTimecode(offsetSec - elapsedSec)}`;
}

export function TimerDial({ run, isTimeHidden }: Props): ReactElement {
  const { schedule, stopwatch, status } = run;
  const { durationSec } = schedule;
  const elapsedSec = Math.min(useElapsedSec(stopwatch), durationSec);
  const remainingSec = durationSec - elapsedSec;
  const nextBellText = describeNextBell(schedule, elapsedSec);

  const { width, height } = useWindowDimensions();
  // A native Svg truncates a fractional size, which would clip the ring.
  const ringSize = Math.floor(
    Math.min(width * 0.72, height * 0.37, MAX_RING_SIZE),
  );
  const fontSize = Math.round(ringSize * 0.2);

  const progress = useSharedValue(0);
  const targetSec = status === 'running' ? elapsedSec + 1 : elapsedSec;
  useEffect(() => {
    const fraction = Math.min(1, targetSec / durationSec);
    progress.set(
      withTiming(fraction, { duration: 1000, easing: Easing.linear }),
    );
  }, [progress, targetSec, durationSec]);

  return (
    <View style={styles.dial}>
      <ProgressRing
        size={ringSize}
        strokeWidth={STROKE_WIDTH}
        progress={progress}
      >
        <View style={styles.disc} />
        <BellMarks
          schedule={schedule}
          elapsedIntervalCount={countElapsedIntervals(schedule, elapsedSec)}
          ringRadius={(ringSize - STROKE_WIDTH) / 2}
        />
        {isTimeHidden ? (
          <LotusMark size={ringSize * 0.4} />
        ) : (
          <View
            accessible
            role="timer"
            aria-label={`${describeDuration(remainingSec)} left`}
          >
            <AppText
              align="center"
              color={onDarkColors.text}
              maxFontSizeMultiplier={1.1}
              style={[
                styles.countdown,
                { fontSize, lineHeight: fontSize * 1.3 },
              ]}
            >
              {formatTimecode(remainingSec)}
            </AppText>
            <AppText
              align="center"
              color={onDarkColors.textSecondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {`of ${formatCount(durationSec / 60, 'minute')}`}
            </AppText>
          </View>
        )}
      </ProgressRing>
      <View style={styles.status}>
        {status === 'paused' && (
          <Chip label="Paused" icon={IconPlayerPause} tone="onDark" />
        )}
        {status === 'running' && nextBellText !== null && !isTimeHidden && (
          <Chip label={nextBellText} icon={IconBell} tone="onDark" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: 26 },
  disc: {
    position: 'absolute',
    inset: STROKE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: onDarkColors.text,
    opacity: 0.04,
  },
  countdown: { fontFamily: fonts.medium },
  status: { minHeight: 26 },
});
