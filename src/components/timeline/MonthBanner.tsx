import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../domain/format';
import { getSeason } from '../../domain/season';
import { useAppSelector } from '../../store/hooks';
import { selectHemisphere } from '../../store/selectors/calendar';
import { gradients, onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import type { LocalDate } from '../../types/ayurveda';
import { AppText } from '../AppText';
import { SeasonLandscape } from '../illustrations/landscapes/SeasonLandscape';

interface Props {
  localDate: LocalDate;
}

const LAND_HEIGHT = 54;

/** The month of `localDate`, over the landscape of its season. */
export const MonthBanner = memo(({ localDate }: Props): ReactElement => {
  const hemisphere = useAppSelector(selectHemisphere);
  return (
    <View style={styles.banner}>
      <SeasonLandscape
        season={getSeason(localDate, hemisphere)}
        timeOfDay="morning"
        landHeight={LAND_HEIGHT}
        glowHeight={0}
      />
      <AppText variant="section" role="heading" color={onDarkColors.text}>
        {formatLocalDate(localDate, 'MMMM yyyy')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: gradients.hero[0],
    paddingTop: 14,
    paddingHorizontal: 16,
    paddingBottom: LAND_HEIGHT,
  },
});
