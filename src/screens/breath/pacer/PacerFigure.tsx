import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/player/ProgressRing';
import type { BreathPlan } from '../../../domain/breathPlan';
import { onDarkColors } from '../../../theme/colors';
import { radii } from '../../../theme/layout';
import { BreathFlower } from '../BreathFlower';
import type { ActiveBreathRun } from './useBreathRun';
import { usePacerAnimation } from './usePacerAnimation';

interface Props {
  techniqueId: string;
  plan: BreathPlan;
  run: ActiveBreathRun;
}

const MIN_SIZE = 170;
const MAX_SIZE = 420;

/** The ring, the flower and the counter, as large as the free space allows. */
export function PacerFigure({ techniqueId, plan, run }: Props): ReactElement {
  const { fullness, progress } = usePacerAnimation(plan, run);
  const [size, setSize] = useState<number | null>(null);
  const remainingSec = Math.max(1, Math.ceil(run.phaseRemainingMs / 1000));

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A native Svg truncates a fractional size, which would clip the ring.
    setSize(
      Math.floor(
        Math.max(MIN_SIZE, Math.min(layout.width, layout.height, MAX_SIZE)),
      ),
    );
  }

  return (
    <View aria-hidden onLayout={updateSize} style={styles.area}>
      {size !== null && (
        <View style={styles.overlay}>
          <ProgressRing size={size} strokeWidth={3} progress={progress}>
            <BreathFlower
              techniqueId={techniqueId}
              size={size * 0.92}
              fullness={fullness}
            />
            <View style={[styles.overlay, styles.counter]}>
              <AppText
                variant={size < 280 ? 'question' : 'display'}
                allowFontScaling={false}
                color={onDarkColors.onHighlight}
              >
                {run.phase.stroke?.number ?? remainingSec}
              </AppText>
            </View>
          </ProgressRing>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  counter: {
    inset: '39%',
    borderRadius: radii.pill,
    backgroundColor: onDarkColors.highlight,
  },
});
