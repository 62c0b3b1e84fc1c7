import { useState, type ReactElement } from 'react';
import { TIMES_OF_DAY } from '../../src/types/ayurveda';
import { STORE_OUTCOMES } from '../fakes/fakeBilling';
import { NETWORK_CONDITIONS } from '../fakes/fakeNetwork';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import {
  applyClockSetting,
  applyDeviceSettings,
  NOTIFICATION_ANSWERS,
  readPreviewSettings,
  type PreviewSettings,
} from './previewSettings';
import { resetScenario } from './seedScenario';
import { SelectField } from './SelectField';

interface Props {
  phoneWindow: Window;
}

function setQueryParameter(name: string, value: string): void {
  const url = new URL(window.location.href);
  if (value === '') {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  window.history.replaceState(null, '', url);
}

export function ControlPanel({ phoneWindow }: Props): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);

  function changeSetting(name: keyof PreviewSettings, value: string): void {
    setQueryParameter(name, value);
    const nextSettings = readPreviewSettings();
    setSettings(nextSettings);
    if (name === 'scenario') {
      window.location.reload();
      return;
    }
    const applySettings =
      name === 'now' ? applyClockSetting : applyDeviceSettings;
    applySettings(phoneWindow.previewServices, nextSettings);
    // The app treats this event as a return to the foreground.
    phoneWindow.document.dispatchEvent(new Event('visibilitychange'));
  }

  function reinstallApp(): void {
    resetScenario(settings.scenario);
    window.location.reload();
  }

  return (
    <aside className="control-panel">
      <h1>Sandhya preview</h1>
      <SelectField
        label="Scenario"
        options={SCENARIO_NAMES}
        value={settings.scenario}
        onChange={value => changeSetting('scenario', value)}
      />
      <label>
        Date and time
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          value={settings.now ?? ''}
          onChange={event => changeSetting('now', event.target.value)}
        />
      </label>
      <SelectField
        label="Network"
        options={NETWORK_CONDITIONS}
        value={settings.network}
        onChange={value => changeSetting('network', value)}
      />
      <SelectField
        label="Store outcome"
        options={STORE_OUTCOMES}
        value={settings.store}
        onChange={value => changeSetting('store', value)}
      />
      <SelectField
        label="Notification permission"
        options={NOTIFICATION_ANSWERS}
        value={settings.notifications}
        onChange={value => changeSetting('notifications', value)}
      />
      <fieldset>
        <legend>Store events</legend>
        <button
          onClick={() => phoneWindow.previewServices.billing.approvePurchase()}
        >
          Approve
        </button>
        <button
          onClick={() => phoneWindow.previewServices.billing.refundPurchase()}
        >
          Refund
        </button>
      </fieldset>
      <fieldset>
        <legend>Tap a reminder</legend>
        {TIMES_OF_DAY.map(moment => (
          <button
            key={moment}
            onClick={() =>
              phoneWindow.previewServices.reminderScheduler.pressReminder(
                moment,
              )
            }
          >
            {moment}
          </button>
        ))}
      </fieldset>
      <button onClick={reinstallApp}>Reset this scenario</button>
    </aside>
  );
}
