import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOTUS_COLOR, LOTUS_PETALS, LOTUS_VIEW_BOX } from './lotusGeometry';

type LotusMarkProps = { size: number };

export const LotusMark = memo(({ size }: LotusMarkProps) => (
  <Svg aria-hidden width={size} height={size} viewBox={LOTUS_VIEW_BOX}>
    {LOTUS_PETALS.map(({ path, opacity }) => (
      <Path key={path} d={path} fill={LOTUS_COLOR} fillOpacity={opacity} />
    ))}
  </Svg>
));
