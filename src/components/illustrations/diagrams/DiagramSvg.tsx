import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FillSvg } from '../parts/FillSvg';

interface Props {
  /** What a screen reader says in place of the drawing. */
  description: string;
  /** In the units of the drawing, which is 280 wide. */
  height?: number;
  children: ReactNode;
}

const WIDTH = 280;

/** A drawing centred on the origin, scaled to its parent's width. */
export function DiagramSvg({
  description,
  height = WIDTH,
  children,
}: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <View style={{ aspectRatio: WIDTH / height }}>
        <FillSvg viewBox={`${-WIDTH / 2} ${-height / 2} ${WIDTH} ${height}`}>
          {children}
        </FillSvg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 360, alignSelf: 'center' },
});
