import {
  createBellSchedule,
  findNextBellOffsetSec,
  getIntervalBellOffsetsSec,
  isBellDue,
} from './bellSchedule';

describe('getIntervalBellOffsetsSec', () => {
  it.each([
    [600, 300, [300]],
    [600, 180, [180, 360, 540]],
    [600, 600, []],
    [60, 1800, []],
    [600, null, []],
  ])(
    'for %d s with an interval of %p s gives %j',
    (durationSec, intervalSec, expected) => {
      expect(getIntervalBellOffsetsSec(durationSec, intervalSec)).toEqual(
        expected,
      );
    },
  );

  it.each([0, -60, NaN])('rejects an interval of %d s', intervalSec => {
    expect(() => getIntervalBellOffsetsSec(600, intervalSec)).toThrow(
      RangeError,
    );
  });
});

describe('isBellDue', () => {
  it.each([
    [299.9, false],
    [300, true],
    [305, true],
    [305.1, false],
  ])('for offset 300 at %d s is %p', (elapsedSec, expected) => {
    expect(isBellDue(300, elapsedSec)).toBe(expected);
  });
});

describe('findNextBellOffsetSec', () => {
  it.each([
    [0, true, 300],
    [300, true, 600],
    [300, false, null],
    [600, true, null],
  ])(
    'at %d s with hasClosingBell %p is %p',
    (elapsedSec, hasClosingBell, expected) => {
      const schedule = createBellSchedule({
        durationMin: 10,
        intervalMin: 5,
        hasClosingBell,
      });

      expect(findNextBellOffsetSec(schedule, elapsedSec)).toBe(expected);
    },
  );
});
