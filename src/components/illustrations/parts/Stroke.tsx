import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type StrokeProps = { d: string; color: string; width?: number };

export function Stroke({ d, color, width = 0.7 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
