import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { repeatPath } from './pathGeometry';

type ShapesProps = { d: string; at: string; fill: string };

/** Copies of `d` at "x y scale? angle?" placements, as one native node. */
export function Shapes({ d, at, fill }: ShapesProps): ReactElement {
  return <Path d={repeatPath(d, at)} fill={fill} />;
}
