import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Season, TimeOfDay } from '../../../types/ayurveda';
import { DOT, Gradient, RAIN, Scatter } from '../parts';
import { FillSvg } from '../parts/FillSvg';
import { mixColors } from '../parts/mixColors';
import { SKY_COLORS } from './landscapeColors';

type SkyProps = { season: Season; timeOfDay: TimeOfDay; horizonHeight: number };

const STARS_PER_POINT = { morning: 0.05, midday: 0, night: 0.18 };
// Eased, so that the glow has no visible upper edge.
const GLOW_RATIOS = [0, 0.1, 0.3, 0.55, 0.78, 0.94, 1, 1, 1, 1, 1];

export function Sky({
  season,
  timeOfDay,
  horizonHeight,
}: SkyProps): ReactElement {
  const { width } = useWindowDimensions();
  const [zenith, lower, horizon] = SKY_COLORS[season][timeOfDay];
  const glowColors = GLOW_RATIOS.map(ratio => mixColors(lower, horizon, ratio));
  const area = `0 340 0 ${width}`;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: lower }]}>
      <View style={styles.upperSky}>
        <FillSvg>
          <Gradient colors={`${zenith} ${lower}`} />
          {season === 'varsha' ? (
            <Scatter
              d={RAIN}
              count={Math.round(width / 4)}
              area={area}
              size={2.4}
              fill="#FFF2"
            />
          ) : (
            <Scatter
              d={DOT}
              count={Math.round(width * STARS_PER_POINT[timeOfDay])}
              area={area}
              size={1}
              fill="#FFF7"
            />
          )}
        </FillSvg>
      </View>
      <View style={{ height: horizonHeight }}>
        <FillSvg>
          <Gradient colors={glowColors.join(' ')} />
        </FillSvg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ upperSky: { flex: 1 } });
