import type { ReactElement } from 'react';
import { ContentCard } from '../../components/ContentCard';
import { ContentCarousel } from '../../components/ContentCarousel';
import type { Season } from '../../types/ayurveda';
import { CardGroup } from './CardGroup';
import { useSeasonItems } from './useSeasonItems';

interface Props {
  season: Season;
}

export function SeasonHerbs({ season }: Props): ReactElement {
  const { suitedLabel, suitedItems, otherItems } = useSeasonItems(
    'herb',
    season,
  );
  return (
    <>
      <CardGroup title={`For ${suitedLabel}`}>
        {suitedItems.map(herb => (
          <ContentCard key={herb.id} item={herb} />
        ))}
      </CardGroup>
      {otherItems.length > 0 && (
        <CardGroup title="Better for other doshas">
          <ContentCarousel key={season} items={otherItems} />
        </CardGroup>
      )}
    </>
  );
}
