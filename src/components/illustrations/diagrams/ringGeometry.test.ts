import { listDates } from '../../../domain/localDate';
import {
  formatRingPoint,
  getDateAngle,
  getHourAngle,
  getLabelRotation,
} from './ringGeometry';

describe('formatRingPoint', () => {
  it.each([
    [0, '0 -10'],
    [90, '10 0'],
    [180, '0 10'],
  ])('measures %i degrees clockwise from the top', (angle, expectedPoint) => {
    expect(formatRingPoint(angle, 10)).toBe(expectedPoint);
  });
});

describe('getDateAngle', () => {
  it.each([
    ['2026-12-15', 0],
    ['2027-01-15', 30],
    ['2027-07-15', 210],
  ])('puts %s at %i degrees', (localDate, expectedAngle) => {
    expect(getDateAngle(localDate)).toBe(expectedAngle);
  });

  it('increases on every day of a leap year', () => {
    const angles = listDates('2027-12-15', 366).map(getDateAngle);

    expect(
      angles.filter((angle, index) => index > 0 && angle <= angles[index - 1]),
    ).toEqual([]);
  });
});

describe('getHourAngle', () => {
  it.each([
    [12, 0],
    [18, 90],
    [0, 180],
  ])('puts hour %i at %i degrees', (hour, expectedAngle) => {
    expect(getHourAngle(hour)).toBe(expectedAngle);
  });
});

describe('getLabelRotation', () => {
  it.each([
    [60, 60],
    [180, 0],
    [240, 60],
    [360, 0],
  ])('keeps a label at %i degrees upright', (angle, expectedRotation) => {
    expect(getLabelRotation(angle)).toBe(expectedRotation);
  });
});
