import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { ContentArtwork } from '../../components/ContentArtwork';
import { Moon } from '../../components/illustrations/Moon';
import { Touchable } from '../../components/Touchable';
import { formatLocalDate } from '../../domain/format';
import { getMoonCycleFraction, getMoonPhase } from '../../domain/moon';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectHemisphere } from '../../store/selectors/calendar';
import { gradients } from '../../theme/colors';
import { radii } from '../../theme/layout';
import type { LocalDate } from '../../types/ayurveda';
import type { Recipe } from '../../types/content';

interface Props {
  localDate: LocalDate;
  recipe: Recipe;
  isToday: boolean;
}

export function WeekDayRow({
  localDate,
  recipe,
  isToday,
}: Props): ReactElement {
  const hemisphere = useAppSelector(selectHemisphere);
  const { openContent } = useContentNavigation();
  return (
    <Touchable onPress={() => openContent(recipe)} style={styles.row}>
      <View style={styles.artwork}>
        <ContentArtwork item={recipe} />
      </View>
      <View style={styles.texts}>
        <AppText variant="overline">
          {isToday ? 'Today' : formatLocalDate(localDate, 'EEEE d')}
        </AppText>
        <AppText variant="cardTitle">{recipe.title}</AppText>
        <AppText variant="caption">
          {catalog.moonTexts[getMoonPhase(localDate)].name}
        </AppText>
      </View>
      <View style={styles.sky}>
        <Moon
          size={22}
          cycleFraction={getMoonCycleFraction(localDate)}
          hemisphere={hemisphere}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  artwork: {
    width: 58,
    height: 58,
    borderRadius: radii.iconTile,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
  sky: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: gradients.nightSky[1],
  },
});
