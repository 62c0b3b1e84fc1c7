import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { formatMinutes } from '../../../domain/format';
import { useContentNavigation } from '../../../hooks/useContentNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectDailyPicks } from '../../../store/selectors/picks';
import { DraftCards } from '../../journal/DraftCards';
import { IntentionCard } from './IntentionCard';
import { ReflectionCard } from './ReflectionCard';
import { RitualCard } from './RitualCard';
import { useIntentionFormDate } from './useIntentionFormDate';

export function RitualSection(): ReactElement {
  const { openContent } = useContentNavigation();
  const { technique } = useAppSelector(selectDailyPicks);
  const middayDone = useAppSelector(state => state.ritual.middayDone);
  const formDate = useIntentionFormDate();
  return (
    <Section title="Your ritual">
      <DraftCards
        excludedTarget={
          formDate === null
            ? undefined
            : { type: 'intention', localDate: formDate }
        }
      />
      <IntentionCard formDate={formDate} />
      <RitualCard
        moment="midday"
        detail={`${technique.title} · ${formatMinutes(technique.durationSec)}`}
        isDone={middayDone}
        onPress={() => openContent(technique)}
      />
      <ReflectionCard />
    </Section>
  );
}
