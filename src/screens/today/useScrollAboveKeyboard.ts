import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Room for the character count and the save button below the field. */
const KEYBOARD_CLEARANCE = 140;

/** iOS does not scroll a focused multiline field into view. */
export function useScrollAboveKeyboard(
  scrollRef: RefObject<ScrollView | null>,
): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const input = TextInput.State.currentlyFocusedInput();
        if (input) {
          scrollRef.current?.scrollResponderScrollNativeHandleToKeyboard(
            input,
            KEYBOARD_CLEARANCE,
            true,
          );
        }
      });
      return () => subscription.remove();
    }, [scrollRef]),
  );
}
