import { getLitMoonPath } from './moonGeometry';

const RIGHT_LIMB = 'M0 -10A10 10 0 0 1 0 10';
const LEFT_LIMB = 'M0 -10A10 10 0 0 0 0 10';

describe('getLitMoonPath', () => {
  // The terminator runs upwards: sweep flag 0 curves right, 1 curves left.
  it.each([
    ['new moon', 0, RIGHT_LIMB, 'A10 10 0 0 0'],
    ['waxing crescent', 1 / 6, RIGHT_LIMB, 'A5 10 0 0 0'],
    ['first quarter', 0.25, RIGHT_LIMB, 'A0 10 0 0 0'],
    ['waxing gibbous', 1 / 3, RIGHT_LIMB, 'A5 10 0 0 1'],
    ['full moon', 0.5, LEFT_LIMB, 'A10 10 0 0 0'],
    ['waning gibbous', 2 / 3, LEFT_LIMB, 'A5 10 0 0 0'],
    ['waning crescent', 5 / 6, LEFT_LIMB, 'A5 10 0 0 1'],
  ])('outlines the %s in the north', (_, cycleFraction, limb, terminator) => {
    expect(getLitMoonPath(10, cycleFraction, 'north')).toBe(
      `${limb}${terminator} 0 -10Z`,
    );
  });

  it.each([
    ['waxing crescent', 1 / 6, LEFT_LIMB, 'A5 10 0 0 1'],
    ['waning gibbous', 2 / 3, RIGHT_LIMB, 'A5 10 0 0 1'],
  ])('mirrors the %s in the south', (_, cycleFraction, limb, terminator) => {
    expect(getLitMoonPath(10, cycleFraction, 'south')).toBe(
      `${limb}${terminator} 0 -10Z`,
    );
  });
});
