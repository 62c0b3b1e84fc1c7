import type { ReactElement } from 'react';
import { getSeasonName } from '../../../catalog/queries';
import { Chip } from '../../../components/Chip';
import { SEASON_ICONS } from '../../../components/seasonIcons';
import { WrapRow } from '../../../components/WrapRow';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';

interface Props {
  timeline: CheckinTimeline;
}

/** Names the icons of bands that are too narrow for a name. */
export function SeasonLegend({ timeline }: Props): ReactElement {
  const seasons = new Set(timeline.seasonSpans.map(({ season }) => season));
  return (
    <WrapRow>
      {[...seasons].map(season => (
        <Chip
          key={season}
          label={getSeasonName(season)}
          icon={SEASON_ICONS[season]}
          tone="neutral"
        />
      ))}
    </WrapRow>
  );
}
