import { useState, type ReactElement } from 'react';
import { TIMES_OF_DAY } from '../../src/types/ayurveda';
import { OPTION_LABELS, type SelectSettingName } from './optionLabels';
import {
  applyClockSetting,
  applyDeviceSettings,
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

  function changeClock(input: HTMLInputElement): void {
    // Typing the year 2027 first reports the years 2, 20 and 202.
    if (input.validity.valid) {
      changeSetting('now', input.value);
    }
  }

  function reinstallApp(): void {
    resetScenario(settings.scenario);
    window.location.reload();
  }

  function renderSelect(name: SelectSettingName, label: string): ReactElement {
    return (
      <SelectField
        label={label}
        options={OPTION_LABELS[name]}
        value={settings[name]}
        onChange={value => changeSetting(name, value)}
      />
    );
  }

  return (
    <aside className="control-panel">
      <header>
        <h1>Sandhya preview</h1>
        <p>The store and reminders are simulated.</p>
      </header>
      <fieldset>
        <legend>Data</legend>
        {renderSelect('scenario', 'Scenario')}
        <button onClick={reinstallApp}>Reset this scenario</button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label>
          <span>
            Date and time
            <small>Empty means now</small>
          </span>
          <input
            type="datetime-local"
            min="1970-01-01T00:00"
            max="9999-12-31T23:59"
            defaultValue={settings.now}
            onChange={event => changeClock(event.target)}
          />
        </label>
        {renderSelect('network', 'Network')}
        {renderSelect('storage', 'Storage')}
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        {renderSelect('store', 'Outcome')}
        <button
          onClick={() => phoneWindow.previewServices.billing.approvePurchase()}
        >
          Approve purchase
        </button>
        <button
          onClick={() => phoneWindow.previewServices.billing.refundPurchase()}
        >
          Refund purchase
        </button>
      </fieldset>
      <fieldset>
        <legend>Reminders</legend>
        {renderSelect('notifications', 'Permission')}
        {TIMES_OF_DAY.map(moment => (
          <button
            key={moment}
            onClick={() =>
              phoneWindow.previewServices.reminderScheduler.pressReminder(
                moment,
              )
            }
          >
            Tap {moment}
          </button>
        ))}
      </fieldset>
    </aside>
  );
}
