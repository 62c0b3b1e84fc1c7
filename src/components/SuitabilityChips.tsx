import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { getSeasonName } from '../catalog/queries';
import { SEASONS, type Season } from '../types/ayurveda';
import type { ContentItem } from '../types/content';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { DoshaChip } from './DoshaChip';
import { SEASON_ICONS } from './seasonIcons';
import { WrapRow } from './WrapRow';

interface Props {
  item: Pick<ContentItem, 'doshas' | 'seasons'>;
}

function listSeasonChips(
  seasons: readonly Season[],
): { label: string; icon: IconComponent }[] {
  if (seasons.length < SEASONS.length - 1) {
    return seasons.map(season => ({
      label: getSeasonName(season),
      icon: SEASON_ICONS[season],
    }));
  }
  const excludedSeason = SEASONS.find(season => !seasons.includes(season));
  const label = excludedSeason
    ? `All seasons but ${getSeasonName(excludedSeason)}`
    : 'All seasons';
  return [{ label, icon: IconCalendar }];
}

/** The doshas and seasons that `item` suits. */
export function SuitabilityChips({ item }: Props): ReactElement {
  return (
    <WrapRow>
      <AppText variant="detail">Suits</AppText>
      {item.doshas.map(dosha => (
        <DoshaChip key={dosha} dosha={dosha} />
      ))}
      {listSeasonChips(item.seasons).map(chip => (
        <Chip key={chip.label} tone="neutral" {...chip} />
      ))}
    </WrapRow>
  );
}
