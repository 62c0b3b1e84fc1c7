import { splitIntoBatches } from './batches';
import type { Database, RecordSchema } from './database';

/** Validating a batch blocks the JavaScript thread; taps and saves run between batches. */
const BATCH_SIZE = 200;

/**
 * Reads every valid record under `prefix`, newest batch first, and counts the
 * invalid ones.
 */
export async function readCollection<Value>(
  database: Database,
  prefix: string,
  schema: RecordSchema<Value>,
  onBatch: (records: Value[]) => void,
): Promise<{ invalidCount: number }> {
  const keys = await database.runExclusive(() => database.listKeys(prefix));
  let validCount = 0;
  for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
    // Exclusive, so that a batch never delivers a record that was edited or deleted meanwhile.
    await database.runExclusive(async () => {
      const records = await database.readRecords(batch, schema);
      validCount += records.length;
      onBatch(records);
    });
  }
  if (validCount === keys.length) {
    return { invalidCount: 0 };
  }
  // A record that was deleted before its batch was read is not invalid.
  const currentKeys = new Set(await database.listKeys(prefix));
  const remainingCount = keys.filter(key => currentKeys.has(key)).length;
  return { invalidCount: Math.max(0, remainingCount - validCount) };
}
