import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from './palette';

type Point = readonly [x: number, y: number];

interface ArrowProps {
  from: Point;
  /** Control point of a quadratic curve; omit it for a straight arrow. */
  via?: Point;
  to: Point;
}

export function Arrow({ from, via = from, to }: ArrowProps): ReactElement {
  const angleDeg = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <G stroke={palette.arrow} strokeWidth={3}>
      <Path d={`M${from.join(' ')}Q${via.join(' ')} ${to.join(' ')}`} />
      <Path
        d="M-6-5 0 0-6 5"
        transform={`translate(${to.join(' ')}) rotate(${angleDeg})`}
      />
    </G>
  );
}
