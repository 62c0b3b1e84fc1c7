import type { ReactElement } from 'react';
import { Gradient } from './Gradient';
import { getLayerHalfWidth } from './pathGeometry';

type HillsProps = {
  /** Evenly spaced crests and troughs, from left to right. */
  y: string;
  colors: string;
};

export function Hills({ y, colors }: HillsProps): ReactElement {
  const levels = y.split(' ');
  const edgeX = getLayerHalfWidth(Number(levels[0]));
  const step = (edgeX * 2) / (levels.length - 1);
  const curves = levels.map((level, index) => {
    const x = index * step - edgeX;
    return `S${x - step * 0.4} ${level} ${x} ${level}`;
  });
  return (
    <Gradient
      d={`M${-edgeX} 101V${levels[0]}${curves.join('')}V101Z`}
      colors={colors}
    />
  );
}
