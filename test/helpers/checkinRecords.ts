import { createLifetimeProfile } from '../../dev/scenarios/profile';
import { catalog } from '../../src/catalog';
import { createCheckin } from '../../src/domain/checkinRecord';
import { getCheckinKey } from '../../src/store/persistence/keys';
import { createAnswers } from './checkinAnswers';

/** With the default 5/8/2 profile these give a Vata drift of 17 points. */
export const VATA_SYMPTOMS = { digestion: 'vata', sleep: 'vata' };

export function createTestCheckin(
  localDate,
  symptoms = {},
  profile = createLifetimeProfile(),
) {
  return createCheckin({
    id: localDate,
    takenAt: `${localDate}T07:00:00.000Z`,
    localDate,
    answers: createAnswers(symptoms),
    profile,
    previousCheckin: null,
    suggestions: catalog.checkinSuggestions,
  });
}

/** The stored records of a lifetime user. `checkins` are in the order in which they were saved. */
export function createCheckinRecords(checkins = [], profileOverrides = {}) {
  const entries = checkins.map(checkin => [getCheckinKey(checkin), checkin]);
  return {
    ...Object.fromEntries(entries),
    profile: createLifetimeProfile({
      latestCheckinKey: entries.at(-1)?.[0] ?? null,
      ...profileOverrides,
    }),
  };
}
