import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DoshaMeter } from '../../../components/DoshaMeter';
import { Section } from '../../../components/Section';
import { WrapRow } from '../../../components/WrapRow';
import { DRIFT_POINTS } from '../../../domain/vikriti';
import { useTheme } from '../../../theme/useTheme';
import { DOSHAS, type DoshaScores } from '../../../types/ayurveda';

interface Props {
  levels: DoshaScores;
  /** null after a retake. */
  usualLevels: DoshaScores | null;
}

export function LevelsCard({ levels, usualLevels }: Props): ReactElement {
  const { colors } = useTheme();
  const legend = (
    <WrapRow>
      <View style={[styles.marker, { backgroundColor: colors.textPrimary }]} />
      <AppText variant="caption">Constitution</AppText>
    </WrapRow>
  );
  return (
    <Card isRaised>
      <Section title="Your levels" accessory={usualLevels && legend}>
        {DOSHAS.map(dosha => (
          <DoshaMeter
            key={dosha}
            dosha={dosha}
            percent={levels[dosha]}
            detail={usualLevels ? `usually ${usualLevels[dosha]}%` : undefined}
            markerPercent={usualLevels?.[dosha]}
          />
        ))}
      </Section>
      <AppText variant="caption">
        {usualLevels
          ? `A dosha is high from ${DRIFT_POINTS} points above your usual.`
          : 'You have retaken the quiz since. This result stands as it was, against your constitution at the time.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: 3, height: 14, borderRadius: 2 },
});
