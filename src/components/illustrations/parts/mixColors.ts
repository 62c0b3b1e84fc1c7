function blendColors(
  first: string,
  second: string,
  blendChannels: (first: number, second: number) => number,
): string {
  const channels = [1, 3, 5].map(offset => {
    const channel = blendChannels(
      parseInt(first.slice(offset, offset + 2), 16),
      parseInt(second.slice(offset, offset + 2), 16),
    );
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Interpolates two #RRGGBB colours: `ratio` 0 gives `from`, 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  return blendColors(from, to, (start, end) => start + (end - start) * ratio);
}

export function multiplyColors(color: string, light: string): string {
  return blendColors(color, light, (first, second) => (first * second) / 255);
}
