import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

type DiscProps = { x: number; y: number; r: number; fill?: string };

/** A sun or a full moon with two halo rings. */
export function Disc({ x, y, r, fill = '#FFF5D6' }: DiscProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={r * 1.9} fill={fill} fillOpacity={0.09} />
      <Circle cx={x} cy={y} r={r * 1.4} fill={fill} fillOpacity={0.16} />
      <Circle cx={x} cy={y} r={r} fill={fill} />
    </>
  );
}
