import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { onDarkColors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** The accessible name. */
  label: string;
  /** 0-1. */
  fraction: number;
  /** What a screen reader says, such as "70%". */
  valueText: string;
  /** How far one screen-reader swipe moves `fraction`. */
  step: number;
  backdrop?: 'plain' | 'dark';
  onDrag?: (fraction: number) => void;
  /** A tap, a swipe or the end of a drag. */
  onCommit(fraction: number): void;
}

const THUMB_SIZE = 18;
const TOUCH_SLOP = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ON_DARK_PALETTE = {
  track: onDarkColors.track,
  fill: onDarkColors.accent,
  thumb: onDarkColors.highlight,
};

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

export function Slider({
  label,
  fraction,
  valueText,
  step,
  backdrop = 'dark',
  onDrag,
  onCommit,
}: Props): ReactElement {
  const { colors } = useTheme();
  const palette =
    backdrop === 'dark'
      ? ON_DARK_PALETTE
      : { track: colors.border, fill: colors.primary, thumb: colors.primary };
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    // A vertical swipe belongs to the scroll view around the slider.
    failOffsetY: [-2 * TOUCH_SLOP, 2 * TOUCH_SLOP],
    onUpdate: ({ x }) => {
      setDragFraction(clampFraction(x / width));
      onDrag?.(clampFraction(x / width));
    },
    onDeactivate: ({ x }) => {
      setDragFraction(null);
      onCommit(clampFraction(x / width));
    },
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x }) => onCommit(clampFraction(x / width)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  const percent = (dragFraction ?? fraction) * 100;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, so VoiceOver could not change it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(
            clampFraction(
              fraction +
                (nativeEvent.actionName === 'increment' ? step : -step),
            ),
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: palette.track }]}>
          <View
            style={[
              styles.track,
              { width: `${percent}%`, backgroundColor: palette.fill },
            ]}
          />
        </View>
        <View
          style={[
            styles.thumb,
            { left: `${percent}%`, backgroundColor: palette.thumb },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 5, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
