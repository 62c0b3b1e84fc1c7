import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { BreathPlan } from '../../domain/breathPlan';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { onDarkColors } from '../../theme/colors';
import { describeRound } from './describeRound';

interface Props {
  /** A plan of one round. */
  plan: BreathPlan;
}

const HEIGHT = 52;
const STROKE_WIDTH = 2;

function createCurvePath(
  { phases, durationMs }: BreathPlan,
  width: number,
): string {
  const getX = (timeMs: number): number => (timeMs / durationMs) * width;
  const getY = (fullness: number): number =>
    STROKE_WIDTH + (1 - fullness) * (HEIGHT - 4 * STROKE_WIDTH);
  const segments = phases.map(phase => {
    const middleX = getX(phase.startMs + phase.durationMs / 2);
    const endX = getX(phase.startMs + phase.durationMs);
    const endY = getY(phase.endFullness);
    return `C${middleX} ${getY(phase.startFullness)} ${middleX} ${endY} ${endX} ${endY}`;
  });
  return `M0 ${getY(0)}${segments.join('')}`;
}

/** Lung fullness over one round. */
export function RoundCurve({ plan }: Props): ReactElement {
  const { contentWidth } = useScreenLayout();
  return (
    <View>
      <Svg aria-hidden width={contentWidth} height={HEIGHT}>
        <Path
          d={createCurvePath(plan, contentWidth)}
          fill={onDarkColors.accent}
          fillOpacity={0.14}
          stroke={onDarkColors.accent}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      <AppText
        variant="caption"
        align="center"
        color={onDarkColors.textSecondary}
      >
        {describeRound(plan)}
      </AppText>
    </View>
  );
}
