import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';
import { AfterFirstFrame } from '../../AfterFirstFrame';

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
      <AfterFirstFrame>
        <Svg width="100%" height="100%" {...svgProps} />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
