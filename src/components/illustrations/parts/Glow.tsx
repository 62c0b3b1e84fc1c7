import { useId, type ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { parseTuples } from './pathGeometry';

type GlowProps = {
  /** Comma-separated "x y radius" tuples. */
  at: string;
  color: string;
};

export function Glow({ at, color }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.18} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {parseTuples(at).map(([x, y, radius], index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${id})`} />
      ))}
    </>
  );
}
