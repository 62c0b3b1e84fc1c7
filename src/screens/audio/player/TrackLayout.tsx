import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Scene } from '../../../components/illustrations/scenes/Scene';
import { PlayerScreen } from '../../../components/player/PlayerScreen';
import { Scrim } from '../../../components/Scrim';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { radii, sizes } from '../../../theme/layout';
import { trackColors } from '../../../theme/trackColors';
import type { Track } from '../../../types/content';

interface Props {
  track: Track;
  footer: ReactNode;
  children: ReactNode;
}

const CURVE_HEIGHT = 36;
/** Keeps the status bar legible on a pale sky. */
const SCRIM_OPACITIES = [0.78, 0.56, 0.28, 0.08, 0];

/** The cover fills the height that `children` leave free. They scroll over it when they need more. */
export function TrackLayout({ track, footer, children }: Props): ReactElement {
  const { horizontalPadding, topInset } = useScreenLayout();
  const [freeHeight, setFreeHeight] = useState<number | null>(null);
  const color = trackColors[track.scene];
  const headerHeight = topInset + sizes.header;

  const background = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]}>
      {freeHeight !== null && (
        <View style={{ height: headerHeight + freeHeight - 2 }}>
          <Scene sceneId={track.scene} />
          <View style={{ height: headerHeight * 1.6 }}>
            <Scrim color={color} opacities={SCRIM_OPACITIES} />
          </View>
        </View>
      )}
      <View
        style={[
          styles.backButtonBackground,
          { top: topInset, left: horizontalPadding, backgroundColor: color },
        ]}
      />
    </View>
  );

  return (
    <PlayerScreen background={background} hidesFooterDivider footer={footer}>
      {() => (
        <ScrollView
          bounces={false}
          overScrollMode="never"
          contentContainerStyle={styles.content}
        >
          <View
            onLayout={event => setFreeHeight(event.nativeEvent.layout.height)}
            style={styles.coverSpace}
          >
            <Svg
              aria-hidden
              width="100%"
              height={CURVE_HEIGHT}
              viewBox="0 0 100 10"
              preserveAspectRatio="none"
            >
              <Path
                d="M0 6C22 9 52 -3 100 2V11H0Z"
                fill={color}
                fillOpacity={0.45}
              />
              <Path d="M0 2C34 -1 58 13 100 6V11H0Z" fill={color} />
            </Svg>
          </View>
          <View
            style={[
              styles.panel,
              {
                backgroundColor: color,
                paddingHorizontal: horizontalPadding,
              },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      )}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  // The header's button is translucent, and would be hard to see on a detailed cover.
  backButtonBackground: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: (sizes.header - sizes.touchTarget) / 2,
    borderRadius: radii.iconTile,
  },
  content: { flexGrow: 1 },
  coverSpace: {
    flexGrow: 1,
    minHeight: CURVE_HEIGHT + 8,
    justifyContent: 'flex-end',
  },
  // The overlap hides the seam that a fractional height leaves below the curve.
  panel: { marginTop: -1, paddingTop: 10, gap: 14 },
});
