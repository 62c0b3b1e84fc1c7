import type { ReactElement } from 'react';
import type { Season } from '../../types/ayurveda';
import { CardGroup } from './CardGroup';
import { PracticeCards } from './PracticeCards';
import { useSeasonItems } from './useSeasonItems';

interface Props {
  season: Season;
}

export function SeasonPractices({ season }: Props): ReactElement {
  const { suitedLabel, suitedItems, otherItems } = useSeasonItems(
    'seasonPractice',
    season,
  );
  return (
    <>
      <CardGroup title={`For ${suitedLabel}`}>
        <PracticeCards practices={suitedItems} />
      </CardGroup>
      {otherItems.length > 0 && (
        <CardGroup title="Better for other doshas">
          <PracticeCards practices={otherItems} />
        </CardGroup>
      )}
    </>
  );
}
