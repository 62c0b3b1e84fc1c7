import { memo } from 'react';
import type { Season, TimeOfDay } from '../../../types/ayurveda';
import { FillSvg } from '../parts/FillSvg';
import { Gradient } from '../parts/Gradient';

type SeasonLandscapeProps = {
  season: Season;
  timeOfDay: TimeOfDay;
  landHeight: number;
};

export const SeasonLandscape = memo(({ timeOfDay }: SeasonLandscapeProps) => (
  <FillSvg>
    <Gradient
      colors={timeOfDay === 'night' ? '#071A20 #1D4450' : '#0D4A42 #2A7868'}
    />
  </FillSvg>
));
