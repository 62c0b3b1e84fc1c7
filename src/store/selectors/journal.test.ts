import { selectListableSessions } from './journal';

function toRecords(localDates) {
  return localDates.map(localDate => ({ localDate }));
}

describe('selectListableSessions', () => {
  it.each([
    ['loading', [], []],
    ['loading', ['2026-12-21', '2026-12-20'], ['2026-12-21']],
    ['loaded', [], ['2026-12-21', '2026-12-20']],
    ['failed', [], ['2026-12-21', '2026-12-20']],
  ])(
    'with a %s journal of %j lists %j',
    (status, entryDates, expectedDates) => {
      const state = {
        sessions: { records: toRecords(['2026-12-21', '2026-12-20']) },
        journal: { status, records: toRecords(entryDates) },
      };

      expect(selectListableSessions(state)).toEqual(toRecords(expectedDates));
    },
  );
});
