export interface Placement {
  x?: number;
  y?: number;
  scaleX?: number;
  scaleY?: number;
  /** Degrees clockwise. */
  angle?: number;
}

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;

export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** `path` must hold only absolute M, L, Q, C and Z commands with "x y" pairs. */
export function transformPath(path: string, placement: Placement): string {
  const {
    x = 0,
    y = 0,
    scaleX = 1,
    scaleY = Math.abs(scaleX),
    angle = 0,
  } = placement;
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  return path.replace(COORDINATE_PAIR, (_, pathX: string, pathY: string) => {
    const dx = Number(pathX) * scaleX;
    const dy = Number(pathY) * scaleY;
    return formatPoint(x + dx * cos - dy * sin, y + dx * sin + dy * cos);
  });
}

export function joinPaths(
  count: number,
  createPath: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join(
    '',
  );
}

/** Parses "1 2, 3 4" to [[1, 2], [3, 4]]. */
export function parseTuples(list: string): number[][] {
  return list.split(', ').map(tuple => tuple.split(' ').map(Number));
}

/**
 * `placements` lists "x y scale? angle?" tuples. A negative scale mirrors and
 * reverses the winding, so that copy must not overlap an unmirrored one.
 */
export function repeatPath(path: string, placements: string): string {
  return parseTuples(placements)
    .map(([x, y, scaleX, angle]) =>
      transformPath(path, { x, y, scaleX, angle }),
    )
    .join('');
}

/** Nearer layers extend further, which hides antialiasing seams between tiles. */
export function getLayerHalfWidth(y: number): number {
  return 130 + y / 10;
}
