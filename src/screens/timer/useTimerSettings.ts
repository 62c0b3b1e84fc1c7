import { useCallback } from 'react';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateTimerSettings } from '../../store/thunks/timerSettings';
import type { TimerSettings } from '../../types/records';

interface TimerSettingsForm {
  settings: TimerSettings;
  changeSettings(changes: Partial<TimerSettings>): void;
  hasSaveFailed: boolean;
}

export function useTimerSettings(): TimerSettingsForm {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.timer.settings);
  const { hasSaveFailed, observeSave } = useSaveStatus();
  const changeSettings = useCallback(
    (changes: Partial<TimerSettings>) =>
      observeSave(dispatch(updateTimerSettings(changes))),
    [dispatch, observeSave],
  );
  return { settings, changeSettings, hasSaveFailed };
}
