import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { spacing } from '../../../theme/layout';
import { DOSHAS } from '../../../types/ayurveda';
import { DateAxis } from './DateAxis';
import { LevelPlot } from './LevelPlot';
import { LevelSummary } from './LevelSummary';
import { SeasonAxis } from './SeasonAxis';
import { SeasonLegend } from './SeasonLegend';

interface Props {
  timeline: CheckinTimeline;
}

/** Over a longer period, three lines in one plot obscure each other, so each gets its own. */
const MAX_COMBINED_WEEK_COUNT = 8;
const CARD_BORDER_WIDTH = 1;

export const LevelChart = memo(({ timeline }: Props): ReactElement => {
  const { contentWidth } = useScreenLayout();
  const width = contentWidth - 2 * (spacing.card + CARD_BORDER_WIDTH);
  const { weekCount, checkins, constitution } = timeline;
  const hasLines = checkins.length > 1;
  const isCombined = weekCount <= MAX_COMBINED_WEEK_COUNT || !hasLines;
  const frame = { timeline, width };
  const notes = [
    !hasLines && 'A second check-in begins the lines.',
    constitution && 'Dashes show your usual levels.',
    checkins.some(({ drift }) => drift !== null) &&
      'A bold mark is a week when that dosha was high.',
  ].filter(Boolean);

  const combinedPlot = (
    <>
      <View style={styles.stack}>
        <SeasonAxis {...frame} />
        <LevelPlot {...frame} doshas={DOSHAS} size="tall" />
        <DateAxis timeline={timeline} />
      </View>
      <View style={styles.stack}>
        {DOSHAS.map(dosha => (
          <LevelSummary key={dosha} dosha={dosha} checkins={checkins} />
        ))}
      </View>
    </>
  );
  const separatePlots = (
    <View style={styles.stack}>
      {DOSHAS.map(dosha => (
        <Fragment key={dosha}>
          <LevelSummary dosha={dosha} checkins={checkins} />
          <LevelPlot {...frame} doshas={[dosha]} size="short" />
        </Fragment>
      ))}
      <SeasonAxis {...frame} />
      <DateAxis timeline={timeline} />
    </View>
  );

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        Your levels, week by week
      </AppText>
      {isCombined ? combinedPlot : separatePlots}
      <SeasonLegend {...frame} />
      {notes.length > 0 && (
        <AppText variant="caption">{notes.join(' ')}</AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ stack: { gap: 5 } });
