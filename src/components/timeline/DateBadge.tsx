import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../domain/format';
import { useAppSelector } from '../../store/hooks';
import { selectLocalDate } from '../../store/selectors/calendar';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { LocalDate } from '../../types/ayurveda';
import { AppText } from '../AppText';

interface Props {
  localDate: LocalDate;
}

/** The column has a fixed width. */
const MAX_FONT_SCALE = 1.3;

export const DateBadge = memo(({ localDate }: Props): ReactElement => {
  const { colors } = useTheme();
  const isToday = useAppSelector(selectLocalDate) === localDate;
  const textProps = {
    color: isToday ? colors.onPrimary : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
  };
  return (
    <View
      accessible
      role="heading"
      aria-label={formatLocalDate(localDate, 'EEEE d MMMM yyyy')}
      style={[styles.badge, isToday && { backgroundColor: colors.primary }]}
    >
      <AppText variant="caption" {...textProps}>
        {formatLocalDate(localDate, 'EEE')}
      </AppText>
      <AppText variant="question" {...textProps}>
        {formatLocalDate(localDate, 'd')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.iconTile,
    paddingTop: 8,
    paddingBottom: 4,
  },
});
