import type { ReactElement } from 'react';
import { Scatter } from './Scatter';
import { DOT, SPARKLE } from './shapePaths';

type StarsProps = { area: string };

export function Stars({ area }: StarsProps): ReactElement {
  return (
    <>
      <Scatter d={DOT} count={64} area={area} size={0.45} fill="#FFFA" />
      <Scatter d={SPARKLE} count={9} area={area} size={1} fill="#FFF3D1" />
    </>
  );
}
