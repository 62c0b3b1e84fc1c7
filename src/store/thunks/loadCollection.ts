import type { RecordSchema } from '../persistence/database';
import { readCollection } from '../persistence/readCollection';
import type { CollectionSlice } from '../slices/createCollectionSlice';
import type { AppThunk } from '../store';

type CollectionName = 'journal' | 'sessions' | 'checkins';

/** Loads once; a later call retries only after a failure. Never rejects. */
export function loadCollection<Item>(
  { reducerPath, actions }: CollectionSlice<CollectionName, Item>,
  keyPrefix: string,
  schema: RecordSchema<Item>,
  onBatch?: (records: Item[]) => void,
): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { status } = getState()[reducerPath];
    if (status === 'loading' || status === 'loaded') {
      return;
    }

    function addBatch(records: Item[]): void {
      onBatch?.(records);
      dispatch(actions.recordsUpserted(records));
    }

    dispatch(actions.statusChanged('loading'));
    try {
      await database.runExclusive(async () =>
        addBatch(await database.readRecentRecords(keyPrefix, schema)),
      );
      const result = await readCollection(
        database,
        keyPrefix,
        schema,
        addBatch,
      );
      dispatch(actions.loadCompleted(result));
    } catch {
      // "Delete all my data" aborts the load and resets the status to 'idle'.
      if (getState()[reducerPath].status === 'loading') {
        dispatch(actions.statusChanged('failed'));
      }
    }
  };
}
