import { useNavigationState } from '@react-navigation/native';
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
  const isTabActive = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Seasons',
  );
  const [selectedSeason, setSelectedSeason] = useState<Season | null>(null);
  useEffect(() => setSelectedSeason(null), [currentSeason, isTabActive]);
  return [selectedSeason ?? currentSeason, setSelectedSeason];
}
