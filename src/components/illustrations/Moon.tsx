import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Hemisphere } from '../../types/ayurveda';
import { getLitMoonPath } from './moonGeometry';

type MoonProps = {
  size: number;
  /** 0 at new moon, 0.5 at full moon. */
  cycleFraction: number;
  hemisphere: Hemisphere;
  hasGlow?: boolean;
};

export const Moon = memo(
  ({ size, cycleFraction, hemisphere, hasGlow = false }: MoonProps) => {
    const radius = hasGlow ? 25 : 48;
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
        <G fill="#FFF3D1">
          {hasGlow && <Circle r={50} fillOpacity={0.06} />}
          {hasGlow && <Circle r={37} fillOpacity={0.08} />}
          <Circle r={radius} fillOpacity={0.11} />
          <Path d={getLitMoonPath(radius, cycleFraction, hemisphere)} />
        </G>
      </Svg>
    );
  },
);
