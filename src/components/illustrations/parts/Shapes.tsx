import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { parseTuples, transformPath } from './pathGeometry';

type ShapesProps = {
  d: string;
  /** Comma-separated "x y scale? angle?" tuples. A negative scale mirrors. */
  at: string;
  fill: string;
  opacity?: number;
};

/** Copies of one shape, merged into a single native node. */
export function Shapes({ d, at, fill, opacity }: ShapesProps): ReactElement {
  const copies = parseTuples(at).map(([x, y, scaleX, angle]) =>
    transformPath(d, { x, y, scaleX, angle }),
  );
  return <Path d={copies.join('')} fill={fill} fillOpacity={opacity} />;
}
