import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { FillSvg } from './parts/FillSvg';
import { mixColors } from './parts/mixColors';
import { PetalRing } from './PetalRing';
import { DEFAULT_FIGURE, TECHNIQUE_FIGURES } from './techniqueFigures';

type TechniqueArtworkProps = { techniqueId: string };

const RINGS = [
  { length: 39, opacity: 0.28 },
  { length: 29, opacity: 0.45 },
  { length: 19, opacity: 0.75 },
];
const CENTER_DOT = 'M0 -4A4 4 0 0 0 0 4A4 4 0 0 0 0 -4Z';

export const TechniqueArtwork = memo(
  ({ techniqueId }: TechniqueArtworkProps) => {
    const { isDark } = useTheme();
    const figure = TECHNIQUE_FIGURES[techniqueId] ?? DEFAULT_FIGURE;
    const color = mixColors(figure.color, '#FFFFFF', isDark ? 0.42 : 0);
    const background = isDark
      ? mixColors(figure.color, '#0C1416', 0.78)
      : mixColors(figure.color, '#FFFFFF', 0.88);
    return (
      <FillSvg viewBox="-50 -50 100 100" backgroundColor={background}>
        <Circle
          r={43.5}
          fill="none"
          stroke={color}
          strokeOpacity={0.4}
          strokeWidth={0.8}
          strokeDasharray="0.1 3.696"
          strokeLinecap="round"
        />
        {RINGS.map(({ length, opacity }, index) => (
          <PetalRing
            key={length}
            shape={figure.shape}
            count={figure.petalCount}
            length={length}
            width={length * figure.widthRatio}
            angle={(index * 180) / figure.petalCount}
            color={color}
            opacity={opacity}
          />
        ))}
        <Path d={figure.centerPath ?? CENTER_DOT} fill="#FFFBF0" />
      </FillSvg>
    );
  },
);
