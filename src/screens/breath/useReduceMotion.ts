import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The current system setting. Reanimated's hook reports only its value at launch. */
export function useReduceMotion(): boolean {
  const wasEnabledAtLaunch = useReducedMotion();
  const [isEnabled, setIsEnabled] = useState(wasEnabledAtLaunch);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled, () =>
      setIsEnabled(wasEnabledAtLaunch),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, [wasEnabledAtLaunch]);
  return isEnabled;
}
