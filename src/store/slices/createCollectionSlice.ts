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
  /** Stored records that failed validation, and so are absent from `records`. */
  invalidCount: number;
}

export interface CollectionSlice<Name extends string, Item> {
  reducerPath: Name;
  reducer: Reducer<Collection<Item>>;
  actions: {
    statusChanged: ActionCreatorWithPayload<LoadStatus>;
    loadCompleted: ActionCreatorWithPayload<{ invalidCount: number }>;
    /** Replaces records that have the same id. */
    recordsUpserted: ActionCreatorWithPayload<Item[]>;
    recordRemoved: ActionCreatorWithPayload<string>;
  };
}

type Comparator<Item> = (left: Item, right: Item) => number;

/** Binary search for the index at which `record` is, or belongs. */
function findSortedIndex<Item>(
  records: readonly Item[],
  record: Item,
  compareRecords: Comparator<Item>,
): number {
  let startIndex = 0;
  let endIndex = records.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareRecords(records[middleIndex] as Item, record) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/** Copies unchanged ranges whole, so no JavaScript runs per existing record. */
function upsertSorted<Item extends { id: string }>(
  records: readonly Item[],
  upsertedRecords: readonly Item[],
  compareRecords: Comparator<Item>,
): Item[] {
  const ranges: Item[][] = [];
  let startIndex = 0;
  for (const record of [...upsertedRecords].sort(compareRecords)) {
    const index = findSortedIndex(records, record, compareRecords);
    ranges.push(records.slice(startIndex, index), [record]);
    startIndex = records[index]?.id === record.id ? index + 1 : index;
  }
  const remainingRecords =
    startIndex === 0 ? records : records.slice(startIndex);
  return ([] as Item[]).concat(...ranges, remainingRecords);
}

/**
 * State for records that load when a screen first needs them. The reducer is
 * plain, because Immer would proxy and freeze thousands of records per action.
 * `compareNewestFirst` must read only fields that never change for an id.
 */
export function createCollectionSlice<
  Name extends string,
  Item extends { id: string },
>(
  name: Name,
  compareNewestFirst: Comparator<Item>,
): CollectionSlice<Name, Item> {
  const statusChanged = createAction<LoadStatus>(`${name}/statusChanged`);
  const loadCompleted = createAction<{ invalidCount: number }>(
    `${name}/loadCompleted`,
  );
  const recordsUpserted = createAction<Item[]>(`${name}/recordsUpserted`);
  const recordRemoved = createAction<string>(`${name}/recordRemoved`);
  const initialState: Collection<Item> = {
    status: 'idle',
    records: [],
    invalidCount: 0,
  };

  function compareRecords(left: Item, right: Item): number {
    return (
      compareNewestFirst(left, right) || compareDescending(left.id, right.id)
    );
  }

  return {
    reducerPath: name,
    actions: { statusChanged, loadCompleted, recordsUpserted, recordRemoved },
    reducer(state = initialState, action) {
      if (statusChanged.match(action)) {
        return { ...state, status: action.payload };
      }
      if (loadCompleted.match(action)) {
        return { ...state, ...action.payload, status: 'loaded' };
      }
      // An idle collection reads these records from storage when it loads.
      if (recordsUpserted.match(action) && state.status !== 'idle') {
        const records = upsertSorted(
          state.records,
          action.payload,
          compareRecords,
        );
        return { ...state, records };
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
