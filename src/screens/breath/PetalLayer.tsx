import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

interface Props {
  fullness: SharedValue<number>;
  /** The scale when `fullness` is 0. */
  closedScale: number;
  reducesMotion: boolean;
  /** Drawn around the origin, within a radius of 50. */
  children: ReactNode;
}

const CLOSED_ANGLE_DEG = -22.5;

/** Transforms the view around a static Svg, so that no frame redraws the paths. */
export function PetalLayer({
  fullness,
  closedScale,
  reducesMotion,
  children,
}: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const openFraction = reducesMotion ? 1 : fullness.get();
    const closedOpacity = reducesMotion ? 0.3 : 1;
    return {
      opacity: interpolate(fullness.get(), [0, 1], [closedOpacity, 1]),
      transform: [
        { scale: interpolate(openFraction, [0, 1], [closedScale, 1]) },
        { rotate: `${CLOSED_ANGLE_DEG * (1 - openFraction)}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID="petal-layer"
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {children}
      </Svg>
    </Animated.View>
  );
}
