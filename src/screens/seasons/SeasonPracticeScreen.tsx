import type { ReactElement } from 'react';
import { getItem, getSeasonName } from '../../catalog/queries';
import { Cautions } from '../../components/Cautions';
import { NumberedSteps } from '../../components/NumberedSteps';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { Section } from '../../components/Section';
import { SuitabilityChips } from '../../components/SuitabilityChips';
import { getCyclicItem } from '../../domain/cyclicItem';
import { formatList } from '../../domain/format';
import type { ScreenProps } from '../../types/routes';
import { PracticeArtwork } from './PracticeArtwork';
import { PracticeCards } from './PracticeCards';
import { useSeasonItems } from './useSeasonItems';

const TIME_OF_DAY_NAMES = {
  morning: 'morning',
  midday: 'daytime',
  night: 'evening',
};

export function SeasonPracticeScreen({
  route,
}: ScreenProps<'SeasonPractice'>): ReactElement {
  const practice = getItem('seasonPractice', route.params.practiceId);
  const season = getCyclicItem(practice.seasons, 0);
  const { suitedLabel, suitedItems } = useSeasonItems('seasonPractice', season);
  const timeNames = practice.timeOfDay.map(
    timeOfDay => TIME_OF_DAY_NAMES[timeOfDay],
  );
  return (
    <DetailScreen
      renderArtwork={() => (
        <PracticeArtwork practice={practice} season={season} />
      )}
      backdrop="dark"
      overline={`${getSeasonName(season)} · ${formatList(timeNames)}`}
      title={practice.title}
      summary={practice.body}
    >
      <SuitabilityChips item={practice} />
      <Section title="How to do it">
        <NumberedSteps steps={practice.steps} />
      </Section>
      <Cautions cautions={practice.cautions} />
      <Section title={`More for ${suitedLabel}`}>
        <PracticeCards
          practices={suitedItems.filter(item => item !== practice)}
        />
      </Section>
    </DetailScreen>
  );
}
