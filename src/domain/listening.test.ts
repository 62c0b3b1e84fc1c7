import { getPlayedSec, isSessionComplete } from './listening';

describe('getPlayedSec', () => {
  it.each([
    ['steady playback', 11, 1, 1],
    ['a long gap between reports', 310, 300, 300],
    ['a report that arrives with the previous one', 10.5, 0, 0.5],
    ['a report that arrives out of order', 9.5, 0, -0.5],
    ['buffering', 10, 5, 0],
    ['a forward seek', 400, 1, 1],
    ['a forward seek while paused', 400, 0, 0],
    ['a backward seek', 2, 1, 0],
  ])('handles %s', (_name, positionSec, playingSec, expectedSec) => {
    expect(getPlayedSec(10, positionSec, playingSec)).toBe(expectedSec);
  });
});

describe('isSessionComplete', () => {
  it.each([
    ['meditation', 399.9, false],
    ['meditation', 400, true],
    ['episode', 500, false],
  ])('of a 500 s %s after %d s is %s', (type, playedSec, expected) => {
    expect(isSessionComplete({ type, durationSec: 500 }, playedSec)).toBe(
      expected,
    );
  });
});
