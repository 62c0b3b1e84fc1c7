import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
}

/** While `isEnabled`, holds the back button and back gesture until `confirmLeave`. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction !== null) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
  };
}
