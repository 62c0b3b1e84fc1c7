import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { TeachingIllustrationId } from '../../../types/teaching';
import { palette } from './palette';
import { SCENES } from './scenes';

interface TeachingIllustrationProps {
  illustrationId: TeachingIllustrationId;
  /** Diameter in points. */
  size: number;
}

export function TeachingIllustration({
  illustrationId,
  size,
}: TeachingIllustrationProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Svg width={size} height={size} viewBox="-120 0 240 240">
        <Circle cy={120} r={98} fill={palette.halo} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {SCENES[illustrationId]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: palette.backdrop, overflow: 'hidden' },
});
