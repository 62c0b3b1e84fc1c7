import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { getSeasonName } from '../catalog/queries';
import { SEASONS, type Season } from '../types/ayurveda';
import { Chip } from './Chip';
import { SEASON_ICONS } from './seasonIcons';

interface Props {
  seasons: readonly Season[];
}

export function SeasonChips({ seasons }: Props): ReactElement {
  if (seasons.length === SEASONS.length) {
    return <Chip label="All seasons" icon={IconCalendar} tone="neutral" />;
  }
  return (
    <>
      {seasons.map(season => (
        <Chip
          key={season}
          label={getSeasonName(season)}
          icon={SEASON_ICONS[season]}
          tone="neutral"
        />
      ))}
    </>
  );
}
