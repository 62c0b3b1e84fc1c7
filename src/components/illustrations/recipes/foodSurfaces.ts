import { createCircle, createIrregularCircle } from './geometry';
import {
  addShadow,
  FOOD_SHADOW,
  HIGHLIGHT,
  repeatLayers,
  type Layer,
} from './layers';
import type { Glaze } from './palette';

export type Serving = {
  glaze: Glaze;
  /** Null when the toppings lie directly on the vessel. */
  foodColor: string | null;
  toppings: Layer[];
};

const SHEEN = '#FFE58A';

/** The rim's shadow and a reflection, on a surface of radius 100. */
const LIQUID_SHADING: Layer[] = [
  {
    path: 'M-71 71C-110 32-110-32-71-71C-32-110 32-110 71-71C30-96-26-94-60-60C-94-26-96 30-71 71Z',
    color: FOOD_SHADOW,
    opacity: 0.16,
  },
  {
    path: 'M86 22Q78 52 54 70M43 78L38 80',
    color: HIGHLIGHT,
    strokeWidth: 1.2,
    opacity: 0.45,
  },
];

export function drawLiquid(color: string | null, radius: number): Layer[] {
  if (!color) {
    return [];
  }
  return [
    { path: createCircle(radius), color },
    {
      path: createIrregularCircle(radius * 0.72, 5, 9),
      color: SHEEN,
      opacity: 0.16,
    },
    ...repeatLayers(LIQUID_SHADING, [[0, 0, 0, radius / 100]]),
  ];
}

export function drawMound(color: string | null): Layer[] {
  if (!color) {
    return [];
  }
  return addShadow(
    [
      { path: createIrregularCircle(32, 3.4, 40), color },
      {
        path: createIrregularCircle(22, 5, 11),
        color: SHEEN,
        opacity: 0.16,
      },
    ],
    1.6,
  );
}
