import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isStrayTap, type Tap } from './isStrayTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

let previousTap: Tap | undefined;

/** The base of every control: a button, unless `role` says otherwise, that dims when pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: Props): ReactElement {
  const controlId = useId();

  function handlePress(event?: GestureResponderEvent): void {
    const tap = event && { ...event.nativeEvent, controlId };
    if (tap && previousTap && isStrayTap(tap, previousTap)) {
      return;
    }
    previousTap = tap;
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
