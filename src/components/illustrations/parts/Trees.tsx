import type { ReactElement } from 'react';
import { mixColors } from './mixColors';
import { repeatPath } from './pathGeometry';
import { CROWN, TRUNK } from './shapePaths';
import { Shapes } from './Shapes';

type TreesProps = { at: string; fill: string };

const BACK_FOLIAGE = repeatPath(CROWN, '0 -6.6 .92');
const FRONT_FOLIAGE = repeatPath(
  CROWN,
  '-.3 -8.5 .56, -2.9 -6.5 .42, 2.8 -6.8 .42',
);

export function Trees({ at, fill }: TreesProps): ReactElement {
  return (
    <>
      <Shapes
        d={BACK_FOLIAGE}
        at={at}
        fill={mixColors(fill, '#2A1420', 0.17)}
      />
      <Shapes d={TRUNK} at={at} fill={mixColors(fill, '#1C1210', 0.76)} />
      <Shapes d={FRONT_FOLIAGE} at={at} fill={fill} />
    </>
  );
}
