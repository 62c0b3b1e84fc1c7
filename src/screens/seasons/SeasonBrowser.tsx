import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredContent } from '../../components/DeferredContent';
import { spacing } from '../../theme/layout';
import { SeasonCard } from './SeasonCard';
import { SeasonGuidance } from './SeasonGuidance';
import { SeasonOverview } from './SeasonOverview';
import { SeasonPicker } from './SeasonPicker';
import { useBrowsedSeason } from './useBrowsedSeason';

/** The sections that follow the selected season. */
export function SeasonBrowser(): ReactElement {
  const [season, setSeason] = useBrowsedSeason();
  // The picker responds to the tap first; the card follows in a background render.
  const cardSeason = useDeferredValue(season);
  return (
    <>
      <View style={styles.landscapes}>
        <SeasonCard season={cardSeason} />
        <SeasonPicker selectedSeason={season} onSelect={setSeason} />
      </View>
      <DeferredContent>
        <SeasonGuidance season={season} />
        <SeasonOverview season={season} />
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({ landscapes: { gap: spacing.cardGap } });
