import {
  compareDescending,
  createCollectionSlice,
} from './createCollectionSlice';

const { reducer, actions } = createCollectionSlice('items', (left, right) =>
  compareDescending(left.date, right.date),
);

function upsertBatches(...batches) {
  const loadingState = reducer(undefined, actions.statusChanged('loading'));
  return batches
    .map(batch => actions.recordsUpserted(batch))
    .reduce(reducer, loadingState).records;
}

describe('createCollectionSlice', () => {
  it('orders records newest first across batches', () => {
    const records = upsertBatches(
      [
        { id: 'a', date: '2024' },
        { id: 'b', date: '2026' },
      ],
      [{ id: 'c', date: '2025' }],
    );

    expect(records.map(record => record.id)).toEqual(['b', 'c', 'a']);
  });

  it('replaces a record among others of the same date', () => {
    const records = upsertBatches(
      ['a', 'b', 'c'].map(id => ({ id, date: '2026', text: 'old' })),
      [{ id: 'b', date: '2026', text: 'new' }],
    );

    expect(records.map(record => record.text)).toEqual(['old', 'new', 'old']);
  });

  it('ignores records until loading starts', () => {
    const state = reducer(
      undefined,
      actions.recordsUpserted([{ id: 'a', date: '2026' }]),
    );

    expect(state.records).toEqual([]);
  });
});
