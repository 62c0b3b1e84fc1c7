/** Both bounds are inclusive. */
export type Limit = { min?: number; max?: number };

export type Measurement = {
  subject: string;
  /** The quantity and its unit. */
  metric: string;
  value: number;
  limit: Limit;
};

export function createToleranceLimit(
  expected: number,
  tolerance: number,
): Limit {
  return { min: expected - tolerance, max: expected + tolerance };
}

export function createExactLimit(expected: number): Limit {
  return { min: expected, max: expected };
}

export function isWithinLimit({ value, limit }: Measurement): boolean {
  const { min = -Infinity, max = Infinity } = limit;
  return value >= min && value <= max;
}

export function formatTable(measurements: readonly Measurement[]): string {
  const header = ['Result', 'Subject', 'Metric', 'Measured', 'Limit'];
  const rows = [
    header,
    ...measurements.map(measurement => [
      isWithinLimit(measurement) ? 'ok' : 'FAIL',
      measurement.subject,
      measurement.metric,
      formatNumber(measurement.value),
      formatLimit(measurement.limit),
    ]),
  ];
  const widths = header.map((_, index) =>
    Math.max(...rows.map(row => row[index]?.length ?? 0)),
  );
  return rows.map(row => formatRow(row, widths)).join('\n');
}

function formatRow(cells: string[], widths: number[]): string {
  return cells
    .map((cell, index) => cell.padEnd(widths[index] ?? 0))
    .join('  ')
    .trimEnd();
}

function formatLimit({ min = -Infinity, max = Infinity }: Limit): string {
  if (min === max) {
    return `= ${formatNumber(min)}`;
  }
  if (min === -Infinity) {
    return `<= ${formatNumber(max)}`;
  }
  if (max === Infinity) {
    return `>= ${formatNumber(min)}`;
  }
  return `${formatNumber(min)} to ${formatNumber(max)}`;
}

function formatNumber(value: number): string {
  return value.toLocaleString('en-GB', { maximumFractionDigits: 2 });
}
