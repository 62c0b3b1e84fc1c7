import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../catalog';
import { getSeasonName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SEASON_ICONS } from '../../components/seasonIcons';
import { TodaysMoon } from '../../components/TodaysMoon';
import { formatLocalDate } from '../../domain/format';
import { getMoonPhase } from '../../domain/moon';
import { getTimeOfDay } from '../../domain/timeOfDay';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { onDarkColors } from '../../theme/colors';

/** The longest greeting fits this width on one line. */
const MIN_TEXT_WIDTH = 236;
const MAX_MOON_SIZE = 96;

function getGreeting(hour: number): string {
  if (getTimeOfDay(hour) === 'night') {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function TodayHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { contentWidth } = useScreenLayout();
  const { localDate, hour } = useAppSelector(state => state.calendar);
  const season = useAppSelector(selectSeason);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText
          variant="detail"
          color={onDarkColors.text}
          style={styles.texts}
        >
          {formatLocalDate(localDate, 'EEEE d MMMM')}
        </AppText>
        <IconButton
          icon={IconSettings}
          label="Settings"
          backdrop="dark"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.greetingRow}>
        <View style={styles.texts}>
          <AppText
            variant="screenTitle"
            role="heading"
            color={onDarkColors.text}
          >
            {getGreeting(hour)}
          </AppText>
          <View style={styles.chips}>
            <Chip
              label={getSeasonName(season)}
              icon={SEASON_ICONS[season]}
              tone="onDark"
            />
            <Chip
              label={catalog.moonTexts[getMoonPhase(localDate)].name}
              icon={IconMoon}
              tone="onDark"
            />
          </View>
        </View>
        <View style={styles.moon}>
          <TodaysMoon
            size={Math.min(MAX_MOON_SIZE, contentWidth - MIN_TEXT_WIDTH)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 140 },
  row: { flexDirection: 'row', alignItems: 'center' },
  greetingRow: { flexDirection: 'row', marginTop: -4, pointerEvents: 'none' },
  texts: { flex: 1, gap: 8 },
  // The margin lets both chips share a line on a narrow phone, under the moon's glow.
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginRight: -24 },
  moon: { marginTop: 6, marginBottom: -32 },
});
