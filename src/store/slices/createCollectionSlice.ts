import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
} from '@reduxjs/toolkit';
import type { LoadStatus } from '../../types/records';

export interface Collection<Item> {
  status: LoadStatus;
  /** Newest first. Partial while `status` is 'loading' or 'failed'. */
  records: readonly Item[];
}

export interface CollectionSlice<Name extends string, Item> {
  reducerPath: Name;
  reducer: Reducer<Collection<Item>>;
  actions: {
    statusChanged: ActionCreatorWithPayload<LoadStatus>;
    /** Replaces records that have the same id. */
    recordsUpserted: ActionCreatorWithPayload<Item[]>;
    recordRemoved: ActionCreatorWithPayload<string>;
  };
}

/**
 * State for records that load when a screen first needs them. The reducer is
 * plain, because Immer would proxy and freeze thousands of records per action.
 */
export function createCollectionSlice<
  Name extends string,
  Item extends { id: string },
>(
  name: Name,
  compareNewestFirst: (left: Item, right: Item) => number,
): CollectionSlice<Name, Item> {
  const statusChanged = createAction<LoadStatus>(`${name}/statusChanged`);
  const recordsUpserted = createAction<Item[]>(`${name}/recordsUpserted`);
  const recordRemoved = createAction<string>(`${name}/recordRemoved`);
  const initialState: Collection<Item> = { status: 'idle', records: [] };

  return {
    reducerPath: name,
    actions: { statusChanged, recordsUpserted, recordRemoved },
    reducer(state = initialState, action) {
      if (statusChanged.match(action)) {
        return { ...state, status: action.payload };
      }
      // An idle collection reads these records from storage when it loads.
      if (recordsUpserted.match(action) && state.status !== 'idle') {
        const upsertedIds = new Set(action.payload.map(record => record.id));
        const otherRecords = state.records.filter(
          record => !upsertedIds.has(record.id),
        );
        return {
          ...state,
          records: otherRecords.concat(action.payload).sort(compareNewestFirst),
        };
      }
      if (recordRemoved.match(action)) {
        return {
          ...state,
          records: state.records.filter(record => record.id !== action.payload),
        };
      }
      return state;
    },
  };
}

/** Orders dates and timestamps newest first. */
export function compareDescending(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left > right ? -1 : 1;
}
