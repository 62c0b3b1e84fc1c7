/** Interpolates two #RRGGBB colours: `ratio` 0 gives `from`, 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    const channel = Math.round(start + (end - start) * ratio);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
