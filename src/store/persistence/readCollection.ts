import { splitIntoBatches } from './batches';
import type { Database, RecordSchema } from './database';

/** Enough rows to fill a screen. */
const FIRST_BATCH_SIZE = 60;

/** Reads every valid record under `prefix`, newest batch first. */
export async function readCollection<Value>(
  database: Database,
  prefix: string,
  schema: RecordSchema<Value>,
  onBatch: (records: Value[]) => void,
): Promise<void> {
  // Exclusive, so that a batch never delivers a record that was edited or deleted meanwhile.
  const keys = await database.runExclusive(() => database.listKeys(prefix));
  const batches = [
    keys.slice(0, FIRST_BATCH_SIZE),
    ...splitIntoBatches(keys.slice(FIRST_BATCH_SIZE)),
  ];
  for (const batch of batches) {
    await database.runExclusive(async () =>
      onBatch(await database.readRecords(batch, schema)),
    );
  }
}
