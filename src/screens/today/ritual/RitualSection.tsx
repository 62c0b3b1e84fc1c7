import type { ReactElement } from 'react';
import { catalog } from '../../../catalog';
import { Section } from '../../../components/Section';
import { formatMinutes } from '../../../domain/format';
import { getReflectionPrompt } from '../../../domain/journal';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useContentNavigation } from '../../../hooks/useContentNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectDailyPicks } from '../../../store/selectors/picks';
import { IntentionCard } from './IntentionCard';
import { RitualCard } from './RitualCard';

export function RitualSection(): ReactElement {
  const navigation = useAppNavigation();
  const { openContent } = useContentNavigation();
  const { technique } = useAppSelector(selectDailyPicks);
  const { date, middayDone, reflection } = useAppSelector(
    state => state.ritual,
  );
  return (
    <Section title="Your ritual">
      <IntentionCard />
      <RitualCard
        moment="midday"
        detail={`${technique.title} · ${formatMinutes(technique.durationSec)}`}
        isDone={middayDone}
        onPress={() => openContent(technique)}
      />
      <RitualCard
        moment="night"
        detail={getReflectionPrompt(catalog.reflectionPrompts, date)}
        isDone={reflection !== null}
        onPress={() =>
          navigation.navigate(
            'JournalEditor',
            reflection
              ? { entry: reflection }
              : { type: 'reflection', localDate: date },
          )
        }
      />
    </Section>
  );
}
