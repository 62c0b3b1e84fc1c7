import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SKY_COLORS } from '../../components/illustrations/landscapes/landscapeColors';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { Scrim } from '../../components/Scrim';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';

const GROUND_OPACITIES = [0, 0.55, 1, 1, 1, 1, 1, 1, 1];

/** This season's landscape at night. It darkens to plain ground behind the controls. */
export const TimerBackground = memo((): ReactElement => {
  const season = useAppSelector(selectSeason);
  const { height } = useWindowDimensions();
  const [zenithColor] = SKY_COLORS[season].night;
  return (
    <>
      <View style={styles.landscape}>
        <SeasonLandscape
          season={season}
          timeOfDay="night"
          landHeight={height * 0.21}
          glowHeight={height * 0.08}
        />
      </View>
      <View style={styles.ground}>
        <Scrim color={zenithColor} opacities={GROUND_OPACITIES} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  landscape: { position: 'absolute', top: 0, width: '100%', height: '86%' },
  ground: { position: 'absolute', bottom: 0, width: '100%', height: '19%' },
});
