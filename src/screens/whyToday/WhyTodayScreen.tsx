import type { ReactElement } from 'react';
import { DeferredContent } from '../../components/DeferredContent';
import { CoverScreen } from '../../components/screen/CoverScreen';
import { useAppSelector } from '../../store/hooks';
import { selectDailyPicks } from '../../store/selectors/picks';
import { ConstitutionSection } from './ConstitutionSection';
import { FactorsCard } from './FactorsCard';
import { HourSection } from './HourSection';
import { MoonSection } from './MoonSection';
import { SeasonSection } from './SeasonSection';
import { WeekAheadSection } from './WeekAheadSection';

export function WhyTodayScreen(): ReactElement {
  const { meditation, recipe, technique } = useAppSelector(selectDailyPicks);
  return (
    <CoverScreen
      title="Why these today?"
      coverItems={[meditation, recipe, technique]}
      headline="Chosen by three things"
      summary="Each pick then rests a while before it returns."
      overlap={44}
    >
      <FactorsCard />
      <ConstitutionSection />
      <DeferredContent>
        <SeasonSection />
        <MoonSection />
        <HourSection />
        <WeekAheadSection />
      </DeferredContent>
    </CoverScreen>
  );
}
