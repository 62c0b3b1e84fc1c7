import { formatBytes } from './formatBytes';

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
