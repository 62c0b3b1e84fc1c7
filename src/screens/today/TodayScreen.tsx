import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { JunctionCard } from '../../components/JunctionCard';
import { QuizBanner } from '../../components/QuizBanner';
import { HeroScreen } from '../../components/screen/HeroScreen';
import { useAppSelector } from '../../store/hooks';
import { selectSeason, selectTimeOfDay } from '../../store/selectors/calendar';
import { selectPrimaryDosha } from '../../store/selectors/profile';
import type { TabParamList } from '../../types/routes';
import { CheckinTodayCard } from '../vikriti/CheckinTodayCard';
import { PicksSection } from './PicksSection';
import { RitualSection } from './ritual/RitualSection';
import { ShortcutRow } from './ShortcutRow';
import { TodayHeader } from './TodayHeader';
import { useScrollAboveKeyboard } from './useScrollAboveKeyboard';

export function TodayScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactElement {
  const season = useAppSelector(selectSeason);
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const primaryDosha = useAppSelector(selectPrimaryDosha);
  const scrollRef = useRef<ScrollView>(null);
  useScrollAboveKeyboard(scrollRef);

  // Each tapped reminder gives new params. The ritual is at the top.
  useEffect(() => {
    if (route.params?.moment) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [route.params]);

  return (
    <HeroScreen
      backdrop="dark"
      background={
        <SeasonLandscape
          season={season}
          timeOfDay={timeOfDay}
          landHeight={140}
        />
      }
      heroContent={<TodayHeader />}
      overlap={40}
      scrollRef={scrollRef}
    >
      <ShortcutRow />
      {primaryDosha === null && (
        <QuizBanner message="For now your picks come from all three doshas. The quiz makes them yours." />
      )}
      <RitualSection />
      <JunctionCard />
      <CheckinTodayCard />
      <PicksSection />
    </HeroScreen>
  );
}
