import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import type { Season } from '../../types/ayurveda';

/**
 * The season on display. It returns to the current season when that changes or
 * another tab opens, and stays while a detail page covers the tab.
 */
export function useBrowsedSeason(): [Season, (season: Season) => void] {
  const currentSeason = useAppSelector(selectSeason);
  const navigation = useNavigation();
  const [selectedSeason, setSelectedSeason] = useState<Season | null>(null);
  useEffect(() => setSelectedSeason(null), [currentSeason]);
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        if (state.routeNames[state.index] !== 'Seasons') {
          setSelectedSeason(null);
        }
      }),
    [navigation],
  );
  return [selectedSeason ?? currentSeason, setSelectedSeason];
}
