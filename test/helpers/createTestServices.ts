import { createFakeServices } from '../../dev/fakes/createFakeServices';

/** Sets the clock to local 'YYYY-MM-DDTHH:mm' without running any timer, as a suspension does. */
export function setLocalTime({ clock }, localDateTime) {
  const [localDate, hour, minute] = localDateTime.split(/[T:]/);
  jest.setSystemTime(
    clock.toTimestampMs({
      localDate,
      hour: Number(hour),
      minute: Number(minute),
    }),
  );
}

/**
 * Fake services under fake timers. `records` maps storage keys to values, as in
 * `{ profile: createProfile() }`; without it the device is a fresh install.
 */
export function createTestServices({
  records = {},
  now = '2026-12-21T07:40',
  timeZone = 'Europe/London',
} = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(records, timeZone);
  setLocalTime(services, now);
  return services;
}
