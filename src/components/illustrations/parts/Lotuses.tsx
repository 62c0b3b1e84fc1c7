import type { ReactElement } from 'react';
import { mixColors } from './mixColors';
import { repeatPath } from './pathGeometry';
import { LEAF } from './shapePaths';
import { Shapes } from './Shapes';

type LotusesProps = { at: string; fill: string };

const PETAL_LAYERS = [
  '0 0 .9 -80, 0 0 .9 80',
  '0 0 .95 -54, 0 0 .95 54',
  '0 0 1 -27, 0 0 1 27',
  '0 .2 1.06',
];

export function Lotuses({ at, fill }: LotusesProps): ReactElement {
  return (
    <>
      {PETAL_LAYERS.map((layer, index) => (
        <Shapes
          key={layer}
          d={repeatPath(LEAF, layer)}
          at={at}
          fill={mixColors(fill, '#FFF8F0', index * 0.25)}
        />
      ))}
    </>
  );
}
