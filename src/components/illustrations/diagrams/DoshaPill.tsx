import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha } from '../../../types/ayurveda';
import { DiagramLabel } from './DiagramLabel';

interface Props {
  dosha: Dosha;
  text: string;
  x: number;
  y: number;
  width: number;
}

const HEIGHT = 28;

/** A label in a dosha's colours, centred on (`x`, `y`). */
export function DoshaPill({ dosha, text, x, y, width }: Props): ReactElement {
  const tone = useTheme().tones[dosha];
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={tone.tint}
        stroke={tone.fill}
      />
      <DiagramLabel text={text} x={x} y={y} color={tone.text} />
    </>
  );
}
