import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateTimerSettings } from '../../store/thunks/timerSettings';
import type { TimerSettings } from '../../types/records';

interface TimerSettingsForm {
  settings: TimerSettings;
  changeSettings(changes: Partial<TimerSettings>): void;
  hasSaveFailed: boolean;
}

/** Unlike `useAsyncAction`, it accepts a change while the previous one is being written. */
export function useTimerSettings(): TimerSettingsForm {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.timer.settings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const changeSettings = useCallback(
    (changes: Partial<TimerSettings>) => {
      dispatch(updateTimerSettings(changes)).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },
    [dispatch],
  );
  return { settings, changeSettings, hasSaveFailed };
}
