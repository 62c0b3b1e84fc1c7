import { memo, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, G, Use } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { Season, TimeOfDay } from '../../../types/ayurveda';
import { FillSvg } from '../parts/FillSvg';
import { getLandColor } from './landscapeColors';
import { LAND_TILES } from './landTiles';
import { Sky } from './Sky';

type SeasonLandscapeProps = {
  season: Season;
  timeOfDay: TimeOfDay;
  /** Height of the land band in points. */
  landHeight: number;
  /** Points above the land that are too bright for white text. */
  glowHeight?: number;
};

const TILE_WIDTH = 260;
const TILE_HEIGHT = 70;
const DARK_THEME_OVERLAY = '#06120F24';

/** Fills its parent. The land is anchored bottom right and repeats leftwards. */
export const SeasonLandscape = memo(
  ({
    season,
    timeOfDay,
    landHeight,
    glowHeight = 15,
  }: SeasonLandscapeProps) => {
    const tileId = useId();
    const { isDark } = useTheme();
    const { width } = useWindowDimensions();
    const tileCount = Math.ceil(
      (width * TILE_HEIGHT) / (landHeight * TILE_WIDTH),
    );
    const landWidth = tileCount * TILE_WIDTH;
    const tintColors = (colors: string): string =>
      colors.replace(/#\w{6}/g, color =>
        getLandColor(color, season, timeOfDay),
      );
    return (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
        <Sky
          season={season}
          timeOfDay={timeOfDay}
          horizonHeight={landHeight + glowHeight}
        />
        <View style={{ height: landHeight }}>
          <FillSvg
            viewBox={`${TILE_WIDTH / 2 - landWidth} 0 ${landWidth} ${TILE_HEIGHT}`}
            preserveAspectRatio="xMaxYMax slice"
          >
            <Defs>
              <G id={tileId}>{LAND_TILES[season](tintColors)}</G>
            </Defs>
            {Array.from({ length: tileCount }, (_, index) => (
              <Use
                key={index}
                href={`#${tileId}`}
                transform={`translate(${-index * TILE_WIDTH} 0)`}
              />
            ))}
          </FillSvg>
        </View>
        {isDark && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', pointerEvents: 'none' },
  overlay: { backgroundColor: DARK_THEME_OVERLAY },
});
