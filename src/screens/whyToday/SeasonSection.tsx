import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { SeasonDoshaEffects } from '../../components/SeasonDoshaEffects';
import { Section } from '../../components/Section';
import { formatList } from '../../domain/format';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { onDarkColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const LAND_HEIGHT = 80;

export function SeasonSection(): ReactElement {
  const season = useAppSelector(selectSeason);
  const { name, subtitle, qualities } = catalog.seasonTexts[season];
  return (
    <Section title="The season">
      <Card style={styles.card}>
        <View style={styles.banner}>
          <SeasonLandscape
            season={season}
            timeOfDay="midday"
            landHeight={LAND_HEIGHT}
          />
          <AppText variant="question" color={onDarkColors.text}>
            {name}
          </AppText>
          <AppText
            variant="detail"
            color={onDarkColors.text}
          >{`${subtitle}: ${formatList(qualities)}`}</AppText>
        </View>
        <SeasonDoshaEffects season={season} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  banner: {
    margin: -spacing.card,
    marginBottom: 2,
    padding: spacing.card,
    paddingBottom: LAND_HEIGHT + 4,
  },
});
