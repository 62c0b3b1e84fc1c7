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

async function readEntry(
  database: Database,
  key: string | null | undefined,
): Promise<JournalEntry | null> {
  return key ? database.readRecord(key, journalEntrySchema) : null;
}

export async function readRitual(
  database: Database,
  date: LocalDate,
): Promise<Ritual> {
  const day = await database.readRecord(getRitualKey(date), ritualDaySchema);
  const [intention, reflection] = await Promise.all([
    readEntry(database, day?.intentionEntryKey),
    readEntry(database, day?.reflectionEntryKey),
  ]);
  return { date, middayDone: day?.middayDone ?? false, intention, reflection };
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
