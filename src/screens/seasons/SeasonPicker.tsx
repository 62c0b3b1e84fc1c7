import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { listUpcomingSeasonSpans } from '../../domain/seasonYear';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useAppSelector } from '../../store/hooks';
import {
  selectHemisphere,
  selectLocalDate,
} from '../../store/selectors/calendar';
import type { Season } from '../../types/ayurveda';
import { SeasonOption, SELECTION_RING_WIDTH } from './SeasonOption';

interface Props {
  selectedSeason: Season;
  onSelect(season: Season): void;
}

/** The six seasons, starting with the current one. It scrolls where they do not fit. */
export function SeasonPicker({
  selectedSeason,
  onSelect,
}: Props): ReactElement {
  const { horizontalPadding } = useScreenLayout();
  const spans = listUpcomingSeasonSpans(
    useAppSelector(selectLocalDate),
    useAppSelector(selectHemisphere),
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Season"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -horizontalPadding }}
      contentContainerStyle={[
        styles.options,
        { paddingHorizontal: horizontalPadding - SELECTION_RING_WIDTH },
      ]}
    >
      {spans.map(({ season }, index) => (
        <SeasonOption
          key={season}
          season={season}
          isCurrent={index === 0}
          isSelected={season === selectedSeason}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ options: { flexGrow: 1 } });
