import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { DROP, FLAME, Peaks, Shapes, SPARKLE, Stroke } from '../parts';
import { formatPoint } from '../parts/pathGeometry';

/** From the finest to the most solid. */
export const ELEMENTS = ['space', 'air', 'fire', 'water', 'earth'] as const;
export type ElementName = (typeof ELEMENTS)[number];

interface Props {
  element: ElementName;
  x: number;
  y: number;
  radius: number;
}

const SYMBOL_COLOR = '#FFFBF0';
const DRAWN_RADIUS = 24;

const MEDALLIONS: Record<ElementName, { color: string; symbol: ReactElement }> =
  {
    space: {
      color: '#7B68B5',
      symbol: (
        <Shapes
          d={SPARKLE}
          at="-2 2 6, 10 -9 2.4, -11 -10 1.4, 10 11 1.4"
          fill={SYMBOL_COLOR}
        />
      ),
    },
    air: {
      color: '#47A085',
      symbol: (
        <Stroke
          d="M-12 -5H1C7 -5 7 -14 0 -12M-14 1H10C16 1 16 -8 10 -6M-10 7H3C9 7 8 15 2 13"
          color={SYMBOL_COLOR}
          width={2.4}
        />
      ),
    },
    fire: {
      color: '#E5833A',
      symbol: <Shapes d={FLAME} at="0 13 2.8" fill={SYMBOL_COLOR} />,
    },
    water: {
      color: '#4A8BC7',
      symbol: <Shapes d={DROP} at="0 13 2.7" fill={SYMBOL_COLOR} />,
    },
    earth: {
      color: '#9A7048',
      symbol: (
        <G transform="scale(1 2)">
          <Peaks at="0 4.5 .95" colors={`${SYMBOL_COLOR} ${SYMBOL_COLOR}`} />
        </G>
      ),
    },
  };

export function ElementMedallion({
  element,
  x,
  y,
  radius,
}: Props): ReactElement {
  const { color, symbol } = MEDALLIONS[element];
  return (
    <G
      transform={`translate(${formatPoint(x, y)}) scale(${radius / DRAWN_RADIUS})`}
    >
      <Circle r={DRAWN_RADIUS} fill={color} />
      {symbol}
    </G>
  );
}
