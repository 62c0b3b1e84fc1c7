import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BellSchedule } from '../../domain/bellSchedule';
import { darkTheme, onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';

interface Props {
  schedule: BellSchedule;
  elapsedIntervalCount: number;
  ringRadius: number;
}

const MAX_MARK_SIZE = 12;
/** With more marks than this, they would merge on the ring, so they sit inside it. */
const MAX_ON_RING_COUNT = 24;
const INNER_MARK_SIZE = 3;

/** One dot per interval bell, around the centre of its parent. */
export const BellMarks = memo(
  ({ schedule, elapsedIntervalCount, ringRadius }: Props): ReactElement => {
    const { intervalOffsetsSec, durationSec } = schedule;
    const isOnRing = intervalOffsetsSec.length <= MAX_ON_RING_COUNT;
    const size = isOnRing ? MAX_MARK_SIZE : INNER_MARK_SIZE;
    const radius = isOnRing ? ringRadius : ringRadius - MAX_MARK_SIZE;
    return (
      <>
        {intervalOffsetsSec.map((offsetSec, index) => (
          <View
            key={offsetSec}
            style={[
              styles.mark,
              index < elapsedIntervalCount && styles.elapsedMark,
              {
                width: size,
                height: size,
                transform: [
                  { rotate: `${(360 * offsetSec) / durationSec}deg` },
                  { translateY: -radius },
                ],
              },
            ]}
          />
        ))}
      </>
    );
  },
);

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.textMuted,
  },
  elapsedMark: { backgroundColor: onDarkColors.accent },
});
