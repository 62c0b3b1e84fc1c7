import * as v from 'valibot';
import type { BrowserServices } from '../browser/createBrowserServices';
import { STORAGE_CONDITIONS } from '../browser/faultyStorage';
import { STORE_OUTCOMES } from '../fakes/fakeBilling';
import { NETWORK_CONDITIONS } from '../fakes/fakeNetwork';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

const previewSettingsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES), 'fresh'),
  /** Local "YYYY-MM-DDTHH:mm". Absent means the browser's own clock. */
  now: v.optional(v.pipe(v.string(), v.isoDateTime())),
  network: v.optional(v.picklist(NETWORK_CONDITIONS), 'online'),
  storage: v.optional(v.picklist(STORAGE_CONDITIONS), 'working'),
  store: v.optional(v.picklist(STORE_OUTCOMES), 'purchased'),
  notifications: v.optional(v.picklist(['allowed', 'denied']), 'allowed'),
  /** 'phone' adds a notch and a home indicator to the safe area. */
  insets: v.optional(v.picklist(['browser', 'phone']), 'browser'),
});

export type PreviewSettings = v.InferOutput<typeof previewSettingsSchema>;

/** Throws when the query string has an unknown value. */
export function readPreviewSettings(): PreviewSettings {
  return v.parse(
    previewSettingsSchema,
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
}

/** Applies the settings that can change while the app runs. */
export function applyDeviceSettings(
  services: BrowserServices,
  settings: PreviewSettings,
): void {
  services.network.condition = settings.network;
  services.storage.condition = settings.storage;
  services.billing.outcome = settings.store;
  services.reminderScheduler.allowsNotifications =
    settings.notifications === 'allowed';
}

export function applyClockSetting(
  services: BrowserServices,
  { now }: PreviewSettings,
): void {
  services.clock.setNowMs(now === undefined ? Date.now() : Date.parse(now));
}
