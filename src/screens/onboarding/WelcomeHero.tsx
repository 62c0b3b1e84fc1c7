import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { LotusMark } from '../../components/illustrations/LotusMark';
import { TodaysMoon } from '../../components/TodaysMoon';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { onDarkColors } from '../../theme/colors';

export function WelcomeHero(): ReactElement {
  const season = useAppSelector(selectSeason);
  const { topInset, horizontalPadding } = useScreenLayout();
  const isShort = useIsShortWindow();
  const landHeight = isShort ? 92 : 150;
  const glowHeight = isShort ? 15 : 100;

  return (
    <View
      style={[
        styles.hero,
        {
          paddingTop: topInset,
          paddingBottom: landHeight + glowHeight,
          paddingHorizontal: horizontalPadding,
        },
      ]}
    >
      <SeasonLandscape
        season={season}
        timeOfDay="morning"
        landHeight={landHeight}
        glowHeight={glowHeight}
      />
      <View
        style={[styles.moon, { bottom: landHeight * 0.7 + glowHeight * 0.6 }]}
      >
        <TodaysMoon size={isShort ? 52 : 96} />
      </View>
      <View>
        <LotusMark size={isShort ? 56 : 92} />
      </View>
      <AppText variant="display" role="heading" color={onDarkColors.text}>
        Sandhya
      </AppText>
      <AppText align="center" color={onDarkColors.text}>
        Three quiet moments a day
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  moon: { position: 'absolute', right: '8%' },
});
