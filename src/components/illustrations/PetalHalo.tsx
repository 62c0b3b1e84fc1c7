import { memo } from 'react';
import Svg from 'react-native-svg';
import { PetalRing } from './PetalRing';

type PetalHaloProps = { size: number; color: string };

export const PetalHalo = memo(({ size, color }: PetalHaloProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
    <PetalRing count={12} length={50} width={21} color="#FFF" opacity={0.07} />
    <PetalRing
      count={12}
      length={37}
      width={14}
      color={color}
      opacity={0.24}
      angle={15}
    />
    <PetalRing count={8} length={28} width={12} color={color} opacity={0.42} />
  </Svg>
));
