import { memo } from 'react';
import Svg from 'react-native-svg';
import { SPRIG } from './parts/shapePaths';
import { Shapes } from './parts/Shapes';

type LeafSprigProps = { size: number; color: string };

export const LeafSprig = memo(({ size, color }: LeafSprigProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Shapes d={SPRIG} at="66 100 10.2 -20" fill={color} />
  </Svg>
));
