import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

type FillSvgProps = Pick<
  SvgProps,
  'viewBox' | 'preserveAspectRatio' | 'children'
> & { backgroundColor?: string };

export function FillSvg({
  backgroundColor,
  ...svgProps
}: FillSvgProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor }]}
    >
      <Svg width="100%" height="100%" {...svgProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
