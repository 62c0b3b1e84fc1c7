import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { getSeasonName } from '../catalog/queries';
import { SEASONS } from '../types/ayurveda';
import type { ContentItem } from '../types/content';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { DoshaChip } from './DoshaChip';
import { SEASON_ICONS } from './seasonIcons';
import { WrapRow } from './WrapRow';

interface Props {
  item: Pick<ContentItem, 'doshas' | 'seasons'>;
}

/** The doshas and seasons that `item` suits. */
export function SuitabilityChips({ item }: Props): ReactElement {
  return (
    <WrapRow>
      <AppText variant="detail">Suits</AppText>
      {item.doshas.map(dosha => (
        <DoshaChip key={dosha} dosha={dosha} />
      ))}
      {item.seasons.length === SEASONS.length ? (
        <Chip label="All seasons" icon={IconCalendar} tone="neutral" />
      ) : (
        item.seasons.map(season => (
          <Chip
            key={season}
            label={getSeasonName(season)}
            icon={SEASON_ICONS[season]}
            tone="neutral"
          />
        ))
      )}
    </WrapRow>
  );
}
