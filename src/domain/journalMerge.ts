import type { JournalEntry } from '../types/records';

export interface EntryChange {
  entry: JournalEntry;
  isNew: boolean;
  /** An intention that became a reflection, because its date has another intention. */
  isConverted: boolean;
}

/**
 * The entries to write so that the journal has every imported id with its later
 * edit. A known id keeps its `createdAt` and `localDate`, and so its storage key.
 */
export function mergeEntries(
  storedEntries: readonly JournalEntry[],
  importedEntries: readonly JournalEntry[],
): EntryChange[] {
  const storedEntriesById = new Map(
    storedEntries.map(entry => [entry.id, entry]),
  );
  const intentionIdsByDate = new Map(
    storedEntries
      .filter(entry => entry.type === 'intention')
      .map(entry => [entry.localDate, entry.id]),
  );
  const changes: EntryChange[] = [];

  for (const importedEntry of importedEntries) {
    const { id, type, updatedAt } = importedEntry;
    const storedEntry = storedEntriesById.get(id);
    if (storedEntry !== undefined && storedEntry.updatedAt >= updatedAt) {
      continue;
    }
    const { createdAt, localDate } = storedEntry ?? importedEntry;
    if (type === 'intention' && !intentionIdsByDate.has(localDate)) {
      intentionIdsByDate.set(localDate, id);
    }
    const isConverted =
      type === 'intention' && intentionIdsByDate.get(localDate) !== id;
    changes.push({
      entry: {
        ...importedEntry,
        type: isConverted ? 'reflection' : type,
        createdAt,
        localDate,
      },
      isNew: storedEntry === undefined,
      isConverted,
    });
  }
  return changes;
}
