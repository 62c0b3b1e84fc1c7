/** Ascending. The font has no glyph for a third. */
const FRACTIONS: readonly [text: string, twelfths: number][] = [
  ['', 0],
  ['¼', 3],
  ['1/3', 4],
  ['½', 6],
  ['2/3', 8],
  ['¾', 9],
];
const QUANTITY_PATTERN = /^(\d*?)([¼½¾]|[12]\/3|)(?: (.+))?$/;
const COUNTABLE_UNIT_PATTERN = /(cup|pinch|clove|slice|spear|fruit)(?:e?s)?$/;

/** Amounts are in twelfths, so that quarters and thirds add up exactly. `unit` is singular. */
function parseQuantity(quantity: string): { twelfths: number; unit: string } {
  const [, whole, fractionText, unit = ''] =
    QUANTITY_PATTERN.exec(quantity) ?? [];
  const fraction = FRACTIONS.find(([text]) => text === fractionText);
  if (fraction === undefined) {
    throw new RangeError(
      `quantity must start with an amount, received "${quantity}"`,
    );
  }
  const twelfths = Number(whole) * 12 + fraction[1];
  return unit.startsWith('litre')
    ? { twelfths: twelfths * 1000, unit: 'ml' }
    : { twelfths, unit: unit.replace(COUNTABLE_UNIT_PATTERN, '$1') };
}

/** Rounds up to the next of `FRACTIONS`. */
function formatAmount(twelfths: number): string {
  const whole = Math.floor(twelfths / 12);
  const fractionText = FRACTIONS.find(
    fraction => fraction[1] >= twelfths % 12,
  )?.[0];
  if (fractionText === undefined) {
    return String(whole + 1);
  }
  const separator = fractionText.includes('/') ? ' ' : '';
  return whole === 0 ? fractionText : `${whole}${separator}${fractionText}`;
}

function pluralizeUnit(unit: string): string {
  return unit === 'pinch'
    ? 'pinches'
    : unit.replace(COUNTABLE_UNIT_PATTERN, '$1s');
}

/** Adds the quantities that share a unit: "285 g", "45 ml + 2 tsp". */
export function sumQuantities(quantities: readonly string[]): string {
  const twelfthsByUnit = new Map<string, number>();
  for (const { twelfths, unit } of quantities.map(parseQuantity)) {
    twelfthsByUnit.set(unit, (twelfthsByUnit.get(unit) ?? 0) + twelfths);
  }
  return Array.from(twelfthsByUnit, ([unit, twelfths]) =>
    `${formatAmount(twelfths)} ${twelfths > 12 ? pluralizeUnit(unit) : unit}`.trim(),
  ).join(' + ');
}
