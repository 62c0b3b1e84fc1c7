import type { ReactElement } from 'react';
import { repeatPath } from './pathGeometry';
import { OVAL } from './shapePaths';
import { Stroke } from './Stroke';

type RipplesProps = { at: string; color?: string };

const RINGS = repeatPath(OVAL, '0 0 .9, 0 0 1.6, 0 0 2.4');

export function Ripples({ at, color = '#FFF7' }: RipplesProps): ReactElement {
  return <Stroke d={repeatPath(RINGS, at)} color={color} width={0.5} />;
}
