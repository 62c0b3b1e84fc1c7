import { isRitualType } from '../../domain/journal';
import type { LocalDate } from '../../types/ayurveda';
import type { JournalEntry, RitualDay } from '../../types/records';
import type { Database } from './database';
import { getJournalKey, getRitualKey } from './keys';
import { journalEntrySchema, ritualDaySchema } from './schemas/journal';

/** A ritual day with its journal entries resolved. An entry that is gone reads as null. */
export interface Ritual {
  date: LocalDate;
  middayDone: boolean;
  intention: JournalEntry | null;
  reflection: JournalEntry | null;
}

function createEmptyRitual(date: LocalDate): Ritual {
  return { date, middayDone: false, intention: null, reflection: null };
}

/** One ritual per date, in two batch reads. */
export async function readRituals(
  database: Database,
  dates: readonly LocalDate[],
): Promise<Ritual[]> {
  const days = await database.readRecords(
    dates.map(getRitualKey),
    ritualDaySchema,
  );
  const entryKeys = days
    .flatMap(day => [day.intentionEntryKey, day.reflectionEntryKey])
    .filter(key => key !== null);
  const entries =
    entryKeys.length === 0
      ? []
      : await database.readRecords(entryKeys, journalEntrySchema);
  const entriesByKey = new Map<string | null, JournalEntry>(
    entries.map(entry => [getJournalKey(entry), entry]),
  );
  return dates.map(date => {
    const day = days.find(candidate => candidate.date === date);
    return day === undefined
      ? createEmptyRitual(date)
      : {
          date,
          middayDone: day.middayDone,
          intention: entriesByKey.get(day.intentionEntryKey) ?? null,
          reflection: entriesByKey.get(day.reflectionEntryKey) ?? null,
        };
  });
}

export async function readRitual(
  database: Database,
  date: LocalDate,
): Promise<Ritual> {
  const [ritual = createEmptyRitual(date)] = await readRituals(database, [
    date,
  ]);
  return ritual;
}

export function unlinkEntry(ritual: Ritual, { id }: JournalEntry): Ritual {
  return {
    ...ritual,
    intention: ritual.intention?.id === id ? null : ritual.intention,
    reflection: ritual.reflection?.id === id ? null : ritual.reflection,
  };
}

/** Makes `entry` the ritual's intention or reflection, unless another entry already is. */
export function linkEntry(ritual: Ritual, entry: JournalEntry): Ritual {
  const unlinkedRitual = unlinkEntry(ritual, entry);
  return isRitualType(entry.type) && unlinkedRitual[entry.type] === null
    ? { ...unlinkedRitual, [entry.type]: entry }
    : unlinkedRitual;
}

/** The key and record that store `ritual`, for `writeRecords`. */
export function toRitualRecord({
  date,
  middayDone,
  intention,
  reflection,
}: Ritual): Record<string, RitualDay> {
  return {
    [getRitualKey(date)]: {
      date,
      intention: intention?.body ?? '',
      middayDone,
      reflectionEntryId: reflection?.id ?? null,
      intentionEntryKey: intention && getJournalKey(intention),
      reflectionEntryKey: reflection && getJournalKey(reflection),
    },
  };
}
