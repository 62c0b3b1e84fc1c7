import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Shapes, SPARKLE, SPRIG, Stroke } from './parts';
import {
  DARK_SPOT_COLORS,
  LIGHT_SPOT_COLORS,
  SPOT_SUBJECTS,
  type SpotSubject,
} from './spotSubjects';

export type { SpotSubject };

type SpotIllustrationProps = { subject: SpotSubject; size: number };

export const SpotIllustration = memo(
  ({ subject, size }: SpotIllustrationProps) => {
    const { isDark, colors } = useTheme();
    const spotColors = isDark ? DARK_SPOT_COLORS : LIGHT_SPOT_COLORS;
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={43} fill={colors.primaryTint} />
        <Shapes
          d={SPRIG}
          at="-26 33 4 -28, 27 33 -3.2 32"
          fill={spotColors.secondary}
        />
        <Stroke d="M-36 33H36" color={spotColors.secondary} width={1.4} />
        <Shapes
          d={SPARKLE}
          at="35 -31 2.2, 43 -21 1.2, -38 -24 1.5"
          fill={spotColors.accent}
        />
        {SPOT_SUBJECTS[subject](spotColors)}
      </Svg>
    );
  },
);
