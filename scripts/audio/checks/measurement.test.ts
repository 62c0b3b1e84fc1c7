import {
  createToleranceLimit,
  formatTable,
  isWithinLimit,
} from './measurement';

function createMeasurement(value: number) {
  return {
    subject: 'rain',
    metric: 'LUFS',
    value,
    limit: createToleranceLimit(-24, 1),
  };
}

describe('isWithinLimit', () => {
  it.each([-25, -24, -23])('accepts %d for -24 ± 1', value => {
    expect(isWithinLimit(createMeasurement(value))).toBe(true);
  });

  it.each([-25.1, -22.9, NaN])('rejects %d for -24 ± 1', value => {
    expect(isWithinLimit(createMeasurement(value))).toBe(false);
  });
});

describe('formatTable', () => {
  it('prints each result with its value and limit', () => {
    const table = formatTable([
      createMeasurement(-24),
      createMeasurement(-20.5),
    ]);

    expect(table.split('\n')).toEqual([
      'Result  Subject  Metric  Measured  Limit',
      'ok      rain     LUFS    -24       -25 to -23',
      'FAIL    rain     LUFS    -20.5     -25 to -23',
    ]);
  });
});
