import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { onDarkColors } from '../../theme/colors';

interface Props {
  size: number;
  strokeWidth: number;
  /** 0-1, clockwise from the top. */
  progress: Pick<SharedValue<number>, 'get'>;
  children?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills on the UI thread, with no React render. Its centre line has radius `(size - strokeWidth) / 2`. */
export function ProgressRing({
  size,
  strokeWidth,
  progress,
  children,
}: Props): ReactElement {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={onDarkColors.track} />
          <G transform={`rotate(-90 ${center} ${center})`}>
            <AnimatedCircle
              {...circle}
              fill="none"
              stroke={onDarkColors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
