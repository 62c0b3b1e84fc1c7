import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { FillSvg } from '../parts/FillSvg';
import { mixColors } from '../parts/mixColors';
import { HERB_DRAWINGS } from './herbDrawings';
import { PlantLayers } from './PlantLayers';
import { SPICE_DRAWINGS } from './spiceDrawings';

type HerbArtworkProps = {
  herbId: string;
  /** Extra backdrop above the subject, as a fraction of the subject's height. */
  topInsetRatio?: number;
};

const LIGHT_BACKDROP = {
  baseColor: '#FFFFFF',
  backgroundRatio: 0.86,
  discRatio: 0.75,
};
const DARK_BACKDROP = {
  baseColor: '#0C1416',
  backgroundRatio: 0.8,
  discRatio: 0.88,
};

export const HerbArtwork = memo(
  ({ herbId, topInsetRatio = 0 }: HerbArtworkProps) => {
    const { isDark } = useTheme();
    const drawing = HERB_DRAWINGS[herbId] ?? SPICE_DRAWINGS[herbId];
    if (!drawing) {
      throw new RangeError(`No drawing exists for herbId "${herbId}"`);
    }
    const { baseColor, backgroundRatio, discRatio } = isDark
      ? DARK_BACKDROP
      : LIGHT_BACKDROP;
    return (
      <FillSvg
        viewBox={`-3 ${-3 - 106 * topInsetRatio} 106 ${106 * (1 + topInsetRatio)}`}
        backgroundColor={mixColors(drawing.tint, baseColor, backgroundRatio)}
      >
        <Circle
          cx={50}
          cy={50}
          r={40}
          fill={mixColors(drawing.tint, baseColor, discRatio)}
        />
        {drawing.parts.map((part, index) => (
          <PlantLayers key={index} part={part} />
        ))}
      </FillSvg>
    );
  },
);
