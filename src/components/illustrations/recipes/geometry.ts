export type Placement = [x: number, y: number, angleDeg: number, scale: number];

const POINT_PATTERN = /([A-Z]*)(-?[\d.]+) ?(-?[\d.]+)/g;
const GOLDEN_ANGLE_DEG = 137.5;
const RADIANS_PER_DEGREE = Math.PI / 180;
const UNIT_CIRCLE =
  'M1 0C1 .552 .552 1 0 1C-.552 1-1 .552-1 0C-1-.552-.552-1 0-1C.552-1 1-.552 1 0Z';

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** A deterministic pseudo-random number in [0, 1). */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function getPolarPoint(
  radius: number,
  angleDeg: number,
): [x: number, y: number] {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return [radius * Math.cos(angle), radius * Math.sin(angle)];
}

/**
 * Merges one copy of `path` per placement into a single path. `path` may use
 * only the absolute commands whose arguments are coordinate pairs: M, L, Q, C, Z.
 */
export function repeatPath(path: string, placements: Placement[]): string {
  const points = Array.from(
    path.matchAll(POINT_PATTERN),
    ([, commands, x, y]) => ({
      prefix: commands || ' ',
      x: Number(x),
      y: Number(y),
    }),
  );
  const suffix = path.endsWith('Z') ? 'Z' : '';
  const copies = placements.map(([originX, originY, angleDeg, scale]) => {
    const [cos, sin] = getPolarPoint(scale, angleDeg);
    const segments = points.map(
      ({ prefix, x, y }) =>
        prefix +
        formatPoint(originX + x * cos - y * sin, originY + x * sin + y * cos),
    );
    return segments.join('') + suffix;
  });
  return copies.join('');
}

export function createCircle(radius: number, x = 0, y = 0): string {
  return repeatPath(UNIT_CIRCLE, [[x, y, 0, radius]]);
}

/** A circle whose radius varies by up to `variation` at `vertexCount` points. */
export function createIrregularCircle(
  radius: number,
  variation: number,
  vertexCount: number,
): string {
  function getVertex(index: number): [x: number, y: number] {
    const offset = (getNoise(radius + (index % vertexCount)) - 0.5) * variation;
    return getPolarPoint(radius + offset, (index * 360) / vertexCount);
  }
  const commands = Array.from({ length: vertexCount + 1 }, (_, index) => {
    const [x, y] = getVertex(index);
    const [nextX, nextY] = getVertex(index + 1);
    const midpoint = formatPoint((x + nextX) / 2, (y + nextY) / 2);
    return index === 0 ? `M${midpoint}` : `Q${formatPoint(x, y)} ${midpoint}`;
  });
  return `${commands.join('')}Z`;
}

/** Covers a disc evenly, along a jittered golden-angle spiral. */
export function placeInDisc(
  count: number,
  radius: number,
  seed: number,
): Placement[] {
  return Array.from({ length: count }, (_, index) => [
    ...getPolarPoint(
      radius * Math.sqrt((index + 0.4) / count),
      index * GOLDEN_ANGLE_DEG + seed * 67 + getNoise(seed + index) * 12,
    ),
    getNoise(seed * 3 + index) * 360,
    0.85 + getNoise(seed * 7 + index) * 0.3,
  ]);
}

/** Each placement points away from the centre. */
export function placeInRing(
  count: number,
  radius: number,
  startAngleDeg = 0,
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const angleDeg = startAngleDeg + (index * 360) / count;
    return [...getPolarPoint(radius, angleDeg), angleDeg, 1];
  });
}
