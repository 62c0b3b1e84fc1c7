import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { MAX_DURATION_MIN } from '../../domain/bellSchedule';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { gradients, onDarkColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DurationPresets } from './DurationPresets';
import { MinutesPicker } from './MinutesPicker';

interface Props {
  durationMin: number;
  onChange(durationMin: number): void;
  onStart(): void;
}

function renderDuration(minutes: number): ReactElement {
  return (
    <AppText
      variant="display"
      color={onDarkColors.text}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {minutes}
      <AppText variant="question" color={onDarkColors.textSecondary}>
        {' min'}
      </AppText>
    </AppText>
  );
}

export const DurationCard = memo(
  ({ durationMin, onChange, onStart }: Props): ReactElement => {
    const { colors, isDark } = useTheme();
    const season = useAppSelector(selectSeason);
    return (
      <View
        style={[
          styles.card,
          { borderColor: colors.border },
          isDark && styles.outlined,
        ]}
      >
        <SeasonLandscape season={season} timeOfDay="night" landHeight={100} />
        <MinutesPicker
          label="Duration"
          minutes={durationMin}
          maxMinutes={MAX_DURATION_MIN}
          backdrop="dark"
          renderValue={renderDuration}
          onChange={onChange}
        />
        <DurationPresets durationMin={durationMin} onSelect={onChange} />
        <Button
          label="Start"
          icon={IconPlayerPlay}
          variant="highlight"
          onPress={onStart}
          style={styles.startButton}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.largeCard,
    paddingHorizontal: spacing.card,
    paddingVertical: 16,
    overflow: 'hidden',
    backgroundColor: gradients.nightSky[0],
  },
  outlined: { borderWidth: 1 },
  startButton: {
    alignSelf: 'center',
    minWidth: '50%',
    marginTop: 30,
    borderRadius: radii.pill,
  },
});
