import { Fragment, type ReactElement } from 'react';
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

/** Over a longer period three lines in one plot obscure each other, so each gets its own. */
const MAX_COMBINED_WEEK_COUNT = 8;
const CARD_BORDER_WIDTH = 1;

export function LevelChart({ timeline }: Props): ReactElement {
  const { contentWidth } = useScreenLayout();
  const width = contentWidth - 2 * (spacing.card + CARD_BORDER_WIDTH);
  const { checkins, weekCount } = timeline;
  const frame = { timeline, width };

  const combinedPlot = (
    <>
      <View style={styles.stack}>
        <SeasonAxis {...frame} />
        <LevelPlot {...frame} doshas={DOSHAS} size="tall" />
        <DateAxis timeline={timeline} pattern="d MMM" />
      </View>
      <View style={styles.stack}>
        {DOSHAS.map(dosha => (
          <LevelSummary key={dosha} dosha={dosha} checkins={checkins} />
        ))}
      </View>
    </>
  );
  const separatePlots = (
    <>
      <View style={styles.stack}>
        {DOSHAS.map(dosha => (
          <Fragment key={dosha}>
            <LevelSummary dosha={dosha} checkins={checkins} />
            <LevelPlot {...frame} doshas={[dosha]} size="short" />
          </Fragment>
        ))}
        <SeasonAxis {...frame} />
        <DateAxis timeline={timeline} pattern="MMM yyyy" />
      </View>
      <SeasonLegend timeline={timeline} />
    </>
  );

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        Your levels, week by week
      </AppText>
      {weekCount <= MAX_COMBINED_WEEK_COUNT ? combinedPlot : separatePlots}
      <AppText variant="caption">
        Dotted lines show your usual levels. A bold mark is a week when that
        dosha was high.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: 5 } });
