import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveBreathSettings } from '../../store/thunks/breath';
import type { BreathSettings } from '../../types/records';

export interface BreathSettingsForm {
  settings: BreathSettings;
  changeSettings(changes: Partial<BreathSettings>): void;
  hasSaveFailed: boolean;
}

/** A change applies to the open player at once, even when storing it fails. */
export function useBreathSettings(): BreathSettingsForm {
  const dispatch = useAppDispatch();
  const storedSettings = useAppSelector(state => state.breath.settings);
  const [settings, setSettings] = useState(storedSettings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function changeSettings(changes: Partial<BreathSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    dispatch(saveBreathSettings(nextSettings)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return { settings, changeSettings, hasSaveFailed };
}
