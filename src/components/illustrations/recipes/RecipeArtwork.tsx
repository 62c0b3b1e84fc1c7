import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { getDish } from './dishes';
import { drawDish } from './drawDish';
import type { Layer } from './layers';
import { BACKDROPS } from './palette';

type RecipeArtworkProps = {
  recipeId: string;
  /** Extra backdrop above the subject, as a fraction of the subject's height. */
  topInsetRatio?: number;
};

function renderLayer(
  { path, color, strokeWidth, opacity, transform }: Layer,
  index: number,
): ReactElement {
  return (
    <Path
      key={index}
      d={path}
      fill={path.endsWith('Z') ? color : 'none'}
      stroke={strokeWidth ? color : 'none'}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
      transform={transform}
    />
  );
}

/** Fills its parent, with the whole vessel visible at any aspect ratio. */
export function RecipeArtwork({
  recipeId,
  topInsetRatio = 0,
}: RecipeArtworkProps): ReactElement {
  const { isDark } = useTheme();
  const dish = getDish(recipeId);
  const colors = BACKDROPS[dish.backdrop][isDark ? 'dark' : 'light'];
  const seed = recipeId.length;
  const paths = useMemo(
    () => drawDish(dish, colors, seed).map(renderLayer),
    [dish, colors, seed],
  );

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.frame,
        { backgroundColor: colors.background },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`-60 ${-60 - 120 * topInsetRatio} 120 ${120 * (1 + topInsetRatio)}`}
      >
        {paths}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
