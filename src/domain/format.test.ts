import {
  formatBytes,
  formatList,
  formatLocalDate,
  formatMinutes,
  formatTimecode,
  formatWallTime,
} from './format';

it('formats a local date without shifting it', () => {
  expect(formatLocalDate('2026-12-21', 'EEEE d MMMM')).toBe(
    'Monday 21 December',
  );
});

it.each([
  [10, '1 min'],
  [150, '3 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats %i s as the duration "%s"', (durationSec, expectedText) => {
  expect(formatMinutes(durationSec)).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [758.9, '12:38'],
  [3900, '1:05:00'],
])('formats %d s as the timecode "%s"', (durationSec, expectedText) => {
  expect(formatTimecode(durationSec)).toBe(expectedText);
});

it.each([
  [0, undefined, '12 am'],
  [12, 0, '12:00 pm'],
  [21, 5, '9:05 pm'],
])('formats hour %i and minute %s as "%s"', (hour, minute, expectedText) => {
  expect(formatWallTime(hour, minute)).toBe(expectedText);
});

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

describe('formatBytes', () => {
  it.each([
    [0, '0 MB'],
    [1, '1 KB'],
    [99_000, '99 KB'],
    [99_001, '0.1 MB'],
    [1_000_000, '1 MB'],
    [2_190_000, '2.2 MB'],
    [38_449_999, '38.4 MB'],
  ])('formats %d as "%s"', (byteCount, expectedText) => {
    expect(formatBytes(byteCount)).toBe(expectedText);
  });
});
