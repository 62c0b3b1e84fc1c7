import { useSaveStatus } from '../../hooks/useSaveStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateBreathSettings } from '../../store/thunks/breath';
import type { BreathSettings } from '../../types/records';

export interface BreathSettingsForm {
  settings: BreathSettings;
  changeSettings(changes: Partial<BreathSettings>): void;
  hasSaveFailed: boolean;
}

export function useBreathSettings(): BreathSettingsForm {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.breath.settings);
  const { hasSaveFailed, observeSave } = useSaveStatus();
  return {
    settings,
    changeSettings: changes =>
      observeSave(dispatch(updateBreathSettings(changes))),
    hasSaveFailed,
  };
}
