import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { palette } from './palette';

interface SideLabelProps {
  side: 'left' | 'right';
  x: number;
  y: number;
}

const LETTER_PATHS = {
  left: 'M-2.5-5V5h6',
  right: 'M-3 5V-5h3c5 0 5 6 0 6h-3 3l3.5 4',
};

export function SideLabel({ side, x, y }: SideLabelProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={11} fill={palette.accent} />
      <Path d={LETTER_PATHS[side]} stroke={palette.shadow} strokeWidth={2} />
    </G>
  );
}
