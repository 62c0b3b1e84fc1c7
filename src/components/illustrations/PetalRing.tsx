import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { joinPaths, transformPath } from './parts/pathGeometry';

type PetalRingProps = {
  count: number;
  length: number;
  width: number;
  color: string;
  opacity: number;
  /** Degrees clockwise from the top to the first petal. */
  angle?: number;
  shape?: PetalShape;
};

const PETAL_PATHS = {
  pointed: 'M0 0C-.7 -.3 -.62 -.74 0 -1C.62 -.74 .7 -.3 0 0Z',
  round: 'M0 0C-.8 -.5 -.55 -1 0 -1C.55 -1 .8 -.5 0 0Z',
  oval: 'M0 0C-.67 -.03 -.67 -.97 0 -1C.67 -.97 .67 -.03 0 0Z',
  ray: 'M0 0C-1 -.5 -.2 -.62 0 -1C.2 -.62 1 -.5 0 0Z',
  flame: 'M0 0C-1.1 -.45 .1 -.66 -.1 -1C.7 -.72 .8 -.3 0 0Z',
  curl: 'M0 0C-.9 -.3 -.6 -1 .7 -.93C.1 -.75 .5 -.35 0 0Z',
  crystal: 'M0 0L-.5 -.68L0 -1L.5 -.68Z',
};

export type PetalShape = keyof typeof PETAL_PATHS;

/** Translucent petals around the origin of the enclosing Svg. */
export function PetalRing({
  count,
  length,
  width,
  color,
  opacity,
  angle = 0,
  shape = 'pointed',
}: PetalRingProps): ReactElement {
  // Alternate petals use separate paths, so that their overlap is visible.
  const createAlternatePetals = (firstIndex: number): string =>
    joinPaths(Math.ceil((count - firstIndex) / 2), index =>
      transformPath(PETAL_PATHS[shape], {
        scaleX: width,
        scaleY: length,
        angle: angle + ((index * 2 + firstIndex) * 360) / count,
      }),
    );
  return (
    <>
      <Path d={createAlternatePetals(0)} fill={color} fillOpacity={opacity} />
      <Path d={createAlternatePetals(1)} fill={color} fillOpacity={opacity} />
    </>
  );
}
