import { formatDuration } from './formatDuration';

it.each([
  [48, '48 sec'],
  [120, '2 min'],
  [160, '2 min 40 sec'],
])('formats %i seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
