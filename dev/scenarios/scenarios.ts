import { addCalendarDays, listDates } from '../../src/domain/localDate';
import type { Clock } from '../../src/services/Clock';
import { SCHEMA_VERSION } from '../../src/store/persistence/database';
import { FIXED_KEYS, getCheckinKey } from '../../src/store/persistence/keys';
import { filterRecentKeys } from '../../src/store/persistence/recentKeys';
import { createCheckins } from './checkins';
import { createDailyRecords, SESSIONS_PER_DAY } from './dailyRecords';
import { createLifetimeProfile, createProfile } from './profile';

export const SCENARIO_NAMES = [
  'fresh',
  'free',
  'lifetime',
  'eight-weeks',
  'one-year',
  'ten-years',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const HISTORY_SIZES = {
  free: { dayCount: 0, checkinCount: 0 },
  lifetime: { dayCount: 0, checkinCount: 0 },
  'eight-weeks': { dayCount: 56, checkinCount: 8 },
  'one-year': { dayCount: 365, checkinCount: 52 },
  // 11,001 journal entries and 7,334 sessions.
  'ten-years': { dayCount: 3667, checkinCount: 520 },
};

/** The stored records of a scenario, by key. Its history ends yesterday. */
export function createScenarioRecords(
  name: ScenarioName,
  clock: Clock,
): Record<string, unknown> {
  if (name === 'fresh') {
    return {};
  }
  const { dayCount, checkinCount } = HISTORY_SIZES[name];
  const today = clock.toLocalTime(clock.getNowMs()).localDate;
  const profile =
    name === 'free'
      ? createProfile()
      : createLifetimeProfile({ sessionCount: dayCount * SESSIONS_PER_DAY });
  const records: Record<string, unknown> = {};

  for (const localDate of listDates(
    addCalendarDays(today, -dayCount),
    dayCount,
  )) {
    Object.assign(records, createDailyRecords(clock, localDate));
  }
  for (const checkin of createCheckins(profile, today, checkinCount)) {
    profile.latestCheckinKey = getCheckinKey(checkin);
    records[profile.latestCheckinKey] = checkin;
  }
  return {
    ...records,
    [FIXED_KEYS.profile]: profile,
    [FIXED_KEYS.recentKeys]: filterRecentKeys(Object.keys(records)),
    [FIXED_KEYS.schemaVersion]: SCHEMA_VERSION,
  };
}
