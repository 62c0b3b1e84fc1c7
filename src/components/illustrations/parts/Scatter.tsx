import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { joinPaths, transformPath } from './pathGeometry';

type ScatterProps = {
  d: string;
  count: number;
  /** "top bottom left? right?". Defaults to the full width of a scene. */
  area: string;
  /** Scale of the largest copy. */
  size: number;
  fill: string;
  angle?: number;
};

/** A repeatable pseudo-random value in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1;
}

export function Scatter({
  d,
  count,
  area,
  size,
  fill,
  angle,
}: ScatterProps): ReactElement | null {
  const [top = 0, bottom = 0, left = -130, right = 130] = area
    .split(' ')
    .map(Number);
  const path = joinPaths(count, index => {
    const seed = index * 3 + count + top;
    return transformPath(d, {
      x: left + ((right - left) * (index + getNoise(seed))) / count,
      y: top + (bottom - top) * getNoise(seed + 1),
      scaleX: size * (0.5 + getNoise(seed + 2) / 2),
      angle,
    });
  });
  return count > 0 ? <Path d={path} fill={fill} /> : null;
}
