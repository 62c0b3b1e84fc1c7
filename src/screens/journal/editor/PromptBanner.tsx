import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../../catalog';
import { getSeasonName } from '../../../catalog/queries';
import { AppText } from '../../../components/AppText';
import { SeasonLandscape } from '../../../components/illustrations/landscapes/SeasonLandscape';
import { Moon } from '../../../components/illustrations/Moon';
import { formatLocalDate } from '../../../domain/format';
import type { JournalEntryType } from '../../../domain/journal';
import { getMoonCycleFraction, getMoonPhase } from '../../../domain/moon';
import { getSeason } from '../../../domain/season';
import { useAppSelector } from '../../../store/hooks';
import { selectHemisphere } from '../../../store/selectors/calendar';
import { gradients, onDarkColors } from '../../../theme/colors';
import { radii } from '../../../theme/layout';
import type { LocalDate } from '../../../types/ayurveda';
import { ENTRY_TYPES, getEntryPrompt } from '../entryTypes';

interface Props {
  type: JournalEntryType;
  localDate: LocalDate;
}

const LAND_HEIGHT = 58;
/** Leaves room for the entry above the keyboard. */
const MAX_FONT_SCALE = 1.4;

/** An entry's date and prompt, under the season and moon of that date. */
export const PromptBanner = memo(({ type, localDate }: Props): ReactElement => {
  const hemisphere = useAppSelector(selectHemisphere);
  const season = getSeason(localDate, hemisphere);
  const moonName = catalog.moonTexts[getMoonPhase(localDate)].name;
  return (
    <View style={styles.banner}>
      <SeasonLandscape
        season={season}
        timeOfDay={ENTRY_TYPES[type].sky}
        landHeight={LAND_HEIGHT}
        glowHeight={0}
      />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={onDarkColors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatLocalDate(localDate, 'EEEE d MMMM yyyy')}
        </AppText>
        <AppText
          variant="section"
          color={onDarkColors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getEntryPrompt(type, localDate)}
        </AppText>
        <AppText
          variant="caption"
          color={onDarkColors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {`${getSeasonName(season)} · ${moonName}`}
        </AppText>
      </View>
      <View style={styles.moon}>
        <Moon
          size={56}
          cycleFraction={getMoonCycleFraction(localDate)}
          hemisphere={hemisphere}
          hasGlow
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    borderRadius: radii.largeCard,
    overflow: 'hidden',
    backgroundColor: gradients.hero[0],
    padding: 16,
    paddingBottom: LAND_HEIGHT,
  },
  texts: { flex: 1, gap: 2 },
  moon: { marginTop: -6, marginRight: -6 },
});
