import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { onDarkColors } from '../theme/colors';
import { AfterFirstFrame } from './AfterFirstFrame';
import { FirstFrameProvider } from './FirstFrameProvider';

interface Props {
  onEscape(): void;
  children: ReactNode;
}

/** Modal's own fade starts at 0, so its first frame would not respond to the tap. */
const INITIAL_OPACITY = 0.4;
const FADE_DURATION_MS = 200;

/** Dims the screen at once, then fades in. `children` mount one frame later. */
export function SheetBackdrop({ onEscape, children }: Props): ReactElement {
  const [opacity] = useState(() => new Animated.Value(INITIAL_OPACITY));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: false,
    }).start();
  }, [opacity]);

  return (
    <Animated.View
      // Fabric would flatten this view, and lose VoiceOver's escape gesture.
      collapsable={false}
      style={[styles.backdrop, { opacity }]}
      onAccessibilityEscape={onEscape}
    >
      <FirstFrameProvider>
        <AfterFirstFrame>{children}</AfterFirstFrame>
      </FirstFrameProvider>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: onDarkColors.backdrop },
});
