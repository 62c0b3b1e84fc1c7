import { memo, type ReactElement } from 'react';
import type { Season } from '../../../types/ayurveda';
import { Gradient } from '../parts';
import { FillSvg } from '../parts/FillSvg';
import { SKY_COLORS } from './landscapeColors';
import { LAND_TILES } from './landTiles';

interface Props {
  season: Season;
}

/** Fills a small parent with the right-hand end of the season's landscape at midday. */
export const SeasonThumbnail = memo(({ season }: Props): ReactElement => (
  <FillSvg viewBox="30 -30 100 100" preserveAspectRatio="xMaxYMax slice">
    <Gradient
      d="M30 -30H130V50H30Z"
      colors={SKY_COLORS[season].midday.slice(1).join(' ')}
    />
    {LAND_TILES[season](colors => colors)}
  </FillSvg>
));
