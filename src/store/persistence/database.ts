import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { FIXED_KEYS, KEY_PREFIXES } from './keys';
import { filterRecentKeys, recentKeysSchema } from './recentKeys';
import { createTaskQueue } from '../../services/taskQueue';

export const SCHEMA_VERSION = 1;

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

export interface Writer {
  /** Atomic. Maps each key to a JSON-serialisable record. */
  writeRecords(records: Record<string, unknown>): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
}

/** Validated JSON records on top of the key-value storage. */
export interface Database {
  /** null when the record is missing or invalid. */
  readRecord<Value>(
    key: string,
    schema: RecordSchema<Value>,
  ): Promise<Value | null>;
  /** One batch, in the order of `keys`, without missing or invalid records. */
  readRecords<Value>(
    keys: string[],
    schema: RecordSchema<Value>,
  ): Promise<Value[]>;
  /** The newest few records under `prefix`, without listing keys. */
  readRecentRecords<Value>(
    prefix: string,
    schema: RecordSchema<Value>,
  ): Promise<Value[]>;
  /** Newest first. */
  listKeys(prefix: string): Promise<string[]>;
  /**
   * Runs `task` after every earlier one. A thunk reads the state, writes and
   * dispatches inside one task, so concurrent updates never overwrite each other.
   */
  runExclusive<Result>(
    task: (writer: Writer) => Promise<Result>,
  ): Promise<Result>;
  /** Also rejects every task that was queued while the deletion ran. */
  deleteAllRecords(): Promise<void>;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const enqueueTask = createTaskQueue();
  const invalidTextsByKey = new Map<string, string>();
  let deletionCount = 0;

  async function readRecords<Value>(
    keys: string[],
    schema: RecordSchema<Value>,
  ): Promise<Value[]> {
    const textsByKey = await storage.getMany(keys);
    const textSchema = v.pipe(v.string(), v.parseJson(), schema);
    const records: Value[] = [];
    for (const key of keys) {
      const text = textsByKey[key];
      const result = v.safeParse(textSchema, text);
      if (result.success) {
        records.push(result.output);
      } else if (typeof text === 'string') {
        invalidTextsByKey.set(key, text);
      }
    }
    return records;
  }

  async function readRecord<Value>(
    key: string,
    schema: RecordSchema<Value>,
  ): Promise<Value | null> {
    const [record] = await readRecords([key], schema);
    return record ?? null;
  }

  async function readRecentKeys(): Promise<string[]> {
    return (await readRecord(FIXED_KEYS.recentKeys, recentKeysSchema)) ?? [];
  }

  const writer: Writer = {
    async writeRecords(records) {
      const entries: Record<string, string> = {
        [FIXED_KEYS.schemaVersion]: String(SCHEMA_VERSION),
      };
      for (const [key, record] of Object.entries(records)) {
        entries[key] = JSON.stringify(record);
        // A reused key, such as the profile's, must not destroy an invalid record.
        const invalidText = invalidTextsByKey.get(key);
        if (invalidText !== undefined) {
          entries[`${KEY_PREFIXES.invalid}${key}`] = invalidText;
        }
      }
      const indexedKeys = filterRecentKeys(Object.keys(records));
      if (indexedKeys.length > 0) {
        entries[FIXED_KEYS.recentKeys] = JSON.stringify(
          filterRecentKeys([...indexedKeys, ...(await readRecentKeys())]),
        );
      }
      await storage.setMany(entries);
    },
    removeRecords: keys => storage.removeMany(keys),
  };

  return {
    readRecords,
    readRecord,
    async readRecentRecords(prefix, schema) {
      const keys = await readRecentKeys();
      return readRecords(
        keys.filter(key => key.startsWith(prefix)),
        schema,
      );
    },
    async listKeys(prefix) {
      const keys = await storage.getAllKeys();
      return keys
        .filter(key => key.startsWith(prefix))
        .sort()
        .reverse();
    },
    runExclusive(task) {
      const deletionCountWhenQueued = deletionCount;
      return enqueueTask(async () => {
        if (deletionCount !== deletionCountWhenQueued) {
          throw new Error(
            'The task was queued before deleteAllRecords finished',
          );
        }
        return task(writer);
      });
    },
    deleteAllRecords: () =>
      enqueueTask(async () => {
        await storage.clear();
        invalidTextsByKey.clear();
        deletionCount += 1;
      }),
  };
}
