import {
  formatPoint,
  joinPaths,
  parseTuples,
  transformPath,
  type Placement,
} from '../parts/pathGeometry';

const LAYER_NAMES = ['stalks', 'body', 'shade', 'veins', 'grooves'] as const;

/** One path per layer. A shape grows 10 units upwards from the origin. */
export type PlantShape = Partial<Record<(typeof LAYER_NAMES)[number], string>>;

function mapLayers(
  shape: PlantShape,
  mapPath: (path: string) => string,
): PlantShape {
  return Object.fromEntries(
    LAYER_NAMES.map(name => [name, mapPath(shape[name] ?? '')]),
  );
}

/** A smooth curve that leaves the vertical axis and returns to it. */
function traceSide(points: number[][], widthRatio: number): string {
  return joinPaths(points.length, index => {
    const [x = 0, y = 0] = points[index] ?? [];
    const [nextX = -x, nextY = y] = points[index + 1] ?? [];
    const end = formatPoint(((x + nextX) / 2) * widthRatio, -(y + nextY) / 2);
    return `Q${formatPoint(x * widthRatio, -y)} ${end}`;
  });
}

/**
 * `profile` lists "halfWidth height" control points from base to tip. The
 * ratios are fractions of halfWidth: where the shade starts and the ribs run.
 */
export function createShape(
  profile: string,
  shadeRatio: number,
  ribRatios: number[] = [],
): PlantShape {
  const points = parseTuples(profile);
  const reversedPoints = [...points].reverse();
  const start = `M0 ${-(points[0]?.[1] ?? 0)}`;
  const rightSide = start + traceSide(points, 1);
  return {
    body: rightSide + traceSide(reversedPoints, -1),
    shade: rightSide + traceSide(reversedPoints, shadeRatio),
    veins: ribRatios.map(ratio => start + traceSide(points, ratio)).join(''),
  };
}

export function createLeaf(
  profile: string,
  veinCount: number,
  veinWidth: number,
): PlantShape {
  const blade = createShape(profile, 0, [0]);
  const sideVeins = joinPaths(veinCount, index => {
    const progress = index / veinCount;
    return transformPath('M-1 -2Q-.7 -.8 0 0Q.7 -.8 1 -2', {
      y: -1.4 - progress * 6,
      scaleX: veinWidth * (1 - progress ** 2),
      scaleY: 0.85,
    });
  });
  return { ...blade, veins: blade.veins + sideVeins };
}

/** Curves a shape so that its tip moves `tipOffset` units to the right. */
export function bendShape(shape: PlantShape, tipOffset: number): PlantShape {
  return mapLayers(shape, path =>
    path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x: string, y: string) =>
      formatPoint(Number(x) + tipOffset * (Number(y) / 10) ** 2, Number(y)),
    ),
  );
}

export function repeatShape(
  shape: PlantShape,
  count: number,
  getPlacement: (index: number) => Placement,
): PlantShape {
  return mapLayers(shape, path =>
    joinPaths(count, index => transformPath(path, getPlacement(index))),
  );
}

/** `placements` lists "x y scale? angle?" tuples. A negative scale mirrors. */
export function copyShape(shape: PlantShape, placements: string): PlantShape {
  const tuples = parseTuples(placements);
  return repeatShape(shape, tuples.length, index => {
    const [x, y, scaleX, angle] = tuples[index] ?? [];
    return { x, y, scaleX, angle };
  });
}

/** An arching stalk with opposite pairs of `leaf` and one more at its tip. */
export function createSprig(
  leaf: PlantShape,
  pairCount: number,
  leafScale: number,
  leafAngle: number,
): PlantShape {
  const leaves = repeatShape(leaf, pairCount * 2 + 1, index => {
    const progress = Math.min(Math.floor(index / 2) / (pairCount - 0.7), 1);
    const side = index % 2 ? 1 : -1;
    return {
      y: -2 - progress * 7,
      scaleX: leafScale * (1 - 0.45 * progress ** 2),
      angle: progress < 1 ? side * leafAngle : 0,
    };
  });
  const stalk = 'M0 0' + joinPaths(9, index => `L0 ${-index - 1}`);
  return bendShape({ ...leaves, stalks: stalk + leaves.stalks }, 1.5);
}
