import { repeatPath } from './geometry';

describe('repeatPath', () => {
  it('rotates, scales and translates a path', () => {
    expect(repeatPath('M0 0L1 0', [[10, 20, 90, 2]])).toBe('M10 20L10 22');
  });

  it('closes each copy of a closed path', () => {
    expect(
      repeatPath('M0 0L1 1Z', [
        [0, 0, 0, 1],
        [5, 0, 0, 1],
      ]),
    ).toBe('M0 0L1 1ZM5 0L6 1Z');
  });

  it('separates points that only a minus sign separated', () => {
    expect(repeatPath('M0 0Q1-1-2-2', [[5, 5, 0, 1]])).toBe('M5 5Q6 4 3 3');
  });
});
