import type { ReactElement } from 'react';
import { Gradient } from './Gradient';
import { repeatPath } from './pathGeometry';
import { Shapes } from './Shapes';

type PeaksProps = { at: string; colors: string; snow?: string };

const OUTLINE =
  'M-16 0L-8 -4.8L-6.4 -4.6L-3 -7.2L0 -10L2.4 -7.8L3.6 -7.6L6 -5.4L16 0Z';
const SNOW_CAP =
  'M-4.4 -6.2L-3 -7.25L0 -10.05L2.4 -7.85L3.6 -7.65L5.3 -6.1L3 -6.5L2.2 -5.2L.4 -6.6L-1.4 -5.3L-1.9 -6.7Z';
const SHADED_FACE =
  'M0 -10L2.4 -7.8L3.6 -7.6L6 -5.4L16 0L2 0L2.6 -2L.4 -4L1 -5.6L-.4 -7.4Z';

export function Peaks({ at, colors, snow }: PeaksProps): ReactElement {
  return (
    <>
      <Gradient d={repeatPath(OUTLINE, at)} colors={colors} />
      {snow ? <Shapes d={SNOW_CAP} at={at} fill={snow} /> : null}
      <Shapes d={SHADED_FACE} at={at} fill="#20388020" />
    </>
  );
}
