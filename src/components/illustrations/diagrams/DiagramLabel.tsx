import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { fonts } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import { formatPoint } from '../parts/pathGeometry';

export interface DiagramLabelProps {
  text: string;
  x?: number;
  y?: number;
  rotation?: number;
  color?: string;
  fontSize?: number;
  weight?: keyof typeof fonts;
}

/** Half of Poppins' cap height. The platforms disagree on `alignmentBaseline`. */
const BASELINE_OFFSET_RATIO = 0.35;

/** Text centred on (`x`, `y`). The default size is 12 points on a 320-point screen. */
export function DiagramLabel({
  text,
  x = 0,
  y = 0,
  rotation = 0,
  color,
  fontSize = 13,
  weight = 'medium',
}: DiagramLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      transform={`translate(${formatPoint(x, y)}) rotate(${rotation})`}
      y={fontSize * BASELINE_OFFSET_RATIO}
      textAnchor="middle"
      fontFamily={fonts[weight]}
      fontSize={fontSize}
      fill={color ?? colors.textPrimary}
    >
      {text}
    </Text>
  );
}
