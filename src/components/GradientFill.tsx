import { memo, useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { FillSvg } from './illustrations/parts/FillSvg';

interface Props {
  colors: readonly string[];
  /** One per colour. */
  opacities?: readonly number[];
  direction?: keyof typeof END_POINTS;
}

const END_POINTS = {
  horizontal: { x2: 1, y2: 0 },
  vertical: { x2: 0, y2: 1 },
  diagonal: { x2: 1, y2: 1 },
};

/** Fills its parent, behind later siblings. */
export const GradientFill = memo(
  ({ colors, opacities, direction = 'diagonal' }: Props): ReactElement => {
    const gradientId = useId();
    return (
      <FillSvg viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            {...END_POINTS[direction]}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                stopOpacity={opacities?.[index] ?? 1}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </FillSvg>
    );
  },
);
