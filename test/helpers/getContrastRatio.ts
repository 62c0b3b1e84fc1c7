function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  if (!/^#[\da-f]{6}$/i.test(color)) {
    throw new RangeError(`color must be #RRGGBB, received ${color}`);
  }
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

/** The WCAG 2 contrast ratio of two #RRGGBB colours, from 1 to 21. */
export function getContrastRatio(
  foreground: string,
  background: string,
): number {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
