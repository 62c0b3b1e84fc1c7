import { FOODS } from './foods';
import { GARNISHES } from './garnishes';
import {
  getNoise,
  getPolarPoint,
  placeInDisc,
  placeInRing,
  type Placement,
} from './geometry';
import { addShadow, FOOD_SHADOW, repeatLayers, type Layer } from './layers';

const PIECES = { ...FOODS, ...GARNISHES };
type PieceName = keyof typeof PIECES;

const SHADOWLESS_PIECES: PieceName[] = [
  'choppedHerb',
  'ghee',
  'groundSpice',
  'longSeed',
  'roundSeed',
  'saffron',
  'swirl',
];

type Arrangement =
  | 'cover'
  | 'scatter'
  | 'heap'
  | 'ring'
  | 'rosette'
  | 'crescent'
  | 'fan'
  | 'back'
  | 'centre'
  | 'front'
  | 'edge';

/** `color` replaces the colour of the piece's first layer. */
export type Topping = [
  piece: PieceName,
  arrangement: Arrangement,
  count?: number,
  color?: string,
];

function placeInCrescent(
  count: number,
  radius: number,
  seed: number,
): Placement[] {
  return Array.from({ length: count }, (_, index) => [
    ...getPolarPoint(
      radius * (0.48 + (index % 2) * 0.2 + getNoise(seed + index) * 0.14),
      -80 + (index * 150) / count,
    ),
    getNoise(seed * 3 + index) * 360,
    1,
  ]);
}

function placeInFan(count: number, radius: number): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const angleDeg = 115 + index * 31;
    return [...getPolarPoint(radius * 0.58, angleDeg), angleDeg + 15, 1.1];
  });
}

function getPlacements(
  arrangement: Arrangement,
  count: number,
  radius: number,
  seed: number,
): Placement[] {
  switch (arrangement) {
    case 'cover':
      return placeInDisc(count, radius - 3, seed);
    case 'scatter':
      return placeInDisc(count, radius - 7, seed);
    case 'heap':
      return placeInDisc(count, radius * 0.32, seed);
    case 'ring':
      return placeInRing(count, Math.min(count * 4, 22.5), seed * 20);
    case 'rosette':
      return placeInRing(count + 1, 1, seed * 50).slice(1);
    case 'crescent':
      return placeInCrescent(count, radius, seed);
    case 'fan':
      return placeInFan(count, radius);
    case 'back':
      return [[-6, -9, -25, 1]];
    case 'centre':
      return [[0, 0, -35, 1]];
    case 'front':
      return [[5, 8, -10, 1.04]];
    case 'edge':
      return [[21, 23, -42, 1.1]];
  }
}

/** Draws `topping` on a food surface of the given `radius`. */
export function drawTopping(
  [pieceName, arrangement, count = 1, color]: Topping,
  radius: number,
  seed: number,
): Layer[] {
  const piece: Layer[] = PIECES[pieceName];
  const layers = repeatLayers(
    piece.map((layer, index) =>
      index === 0 && color ? { ...layer, color } : layer,
    ),
    getPlacements(arrangement, count, radius, seed),
  );
  return SHADOWLESS_PIECES.includes(pieceName)
    ? layers
    : addShadow(layers, 0.7, FOOD_SHADOW);
}
