import IconDeviceMobileVibration from '@tabler/icons-react-native/IconDeviceMobileVibration';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SwitchRow } from '../../components/SwitchRow';
import type { BreathSettingsForm } from './useBreathSettings';

export function CueSwitches({
  settings,
  changeSettings,
  hasSaveFailed,
}: BreathSettingsForm): ReactElement {
  return (
    <>
      <SwitchRow
        icon={IconVolume}
        title="Sounds"
        detail="Rising notes in, falling notes out"
        isOn={settings.playsSounds}
        onChange={playsSounds => changeSettings({ playsSounds })}
      />
      <SwitchRow
        icon={IconDeviceMobileVibration}
        title="Haptics"
        detail="A different pulse for each phase"
        isOn={settings.playsHaptics}
        onChange={playsHaptics => changeSettings({ playsHaptics })}
      />
      {hasSaveFailed && (
        <ErrorNotice message="Your choices apply to this session only. To keep them, free some space on your phone and choose again." />
      )}
    </>
  );
}
