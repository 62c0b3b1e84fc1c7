import type { ReactElement } from 'react';
import { repeatPath } from './pathGeometry';
import { DROP, OVAL } from './shapePaths';
import { Shapes } from './Shapes';

type LampsProps = { at: string };

export function Lamps({ at }: LampsProps): ReactElement {
  return (
    <>
      <Shapes d="M-5 -3L5 -3C4 1 -4 1 -5 -3Z" at={at} fill="#B4552D" />
      <Shapes d={repeatPath(OVAL, '0 -3')} at={at} fill="#EE9A4D" />
      <Shapes d={repeatPath(DROP, '0 -3 .66')} at={at} fill="#FFCB5C" />
      <Shapes d={repeatPath(DROP, '0 -3.1 .38')} at={at} fill="#FFF8DE" />
    </>
  );
}
