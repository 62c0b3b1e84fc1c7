import { repeatPath } from './pathGeometry';

describe('repeatPath', () => {
  it.each([
    ['translates', '10 20', 'M10 20L11 18Z'],
    ['scales', '0 0 .5', 'M0 0L0.5 -1Z'],
    ['mirrors', '0 0 -1', 'M0 0L-1 -2Z'],
    ['rotates', '0 0 1 90', 'M0 0L2 1Z'],
    ['duplicates', '0 0, 5 0', 'M0 0L1 -2ZM5 0L6 -2Z'],
  ])('%s a path for placements "%s"', (_, placements, expected) => {
    expect(repeatPath('M0 0L1 -2Z', placements)).toBe(expected);
  });
});
