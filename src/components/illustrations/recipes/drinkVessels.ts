import { drawLiquid, type Serving } from './foodSurfaces';
import { createCircle, placeInRing, repeatPath } from './geometry';
import {
  addShadow,
  FOOD_SHADOW,
  HIGHLIGHT,
  SHADOW,
  transformLayers,
  type Layer,
} from './layers';
import { GLAZES } from './palette';

/** The foreshortened surface of a drink that is seen from the side. */
function drawDrinkSurface(
  { foodColor, toppings }: Serving,
  y: number,
): Layer[] {
  const froth = { path: createCircle(21), color: HIGHLIGHT, opacity: 0.35 };
  return [
    ...transformLayers(
      [...drawLiquid(foodColor, 23), froth],
      `translate(0 ${y}) scale(1 0.32)`,
    ),
    ...transformLayers(toppings, `translate(0 ${y - 0.5}) scale(1 0.55)`),
  ];
}

export function drawCup({ glaze, foodColor, toppings }: Serving): Layer[] {
  const handle = repeatPath(
    'M0-4.5L14-4C19.5-4 19.5 4 14 4L0 4.5Z',
    placeInRing(1, 29, 28),
  );
  return [
    ...addShadow([{ path: createCircle(43), color: glaze.rim }], 2.6),
    {
      path: repeatPath('M-2 0Q0-2 2.4 0Q0 2-2 0Z', placeInRing(32, 38.5)),
      color: glaze.pattern,
    },
    ...addShadow(
      [{ path: createCircle(32) + handle, color: GLAZES.ivory.rim }],
      4,
    ),
    { path: createCircle(29.2), color: GLAZES.ivory.well },
    ...drawLiquid(foodColor, 26.5),
    ...toppings,
  ];
}

export function drawGlass(serving: Serving): Layer[] {
  const { glaze, foodColor } = serving;
  return [
    ...transformLayers(
      addShadow([{ path: createCircle(31), color: glaze.rim }], 6),
      'translate(0 40) scale(1 0.3)',
    ),
    {
      path: 'M-26-36C-26-46 26-46 26-36L20 39C19 47-19 47-20 39Z',
      color: HIGHLIGHT,
      opacity: 0.35,
    },
    {
      path: 'M-23-26L23-26L18 35C17 42-17 42-18 35Z',
      color: foodColor ?? HIGHLIGHT,
    },
    {
      path: 'M14-26L23-26L18 35Q17 39 7 40Q13 20 14-26Z',
      color: FOOD_SHADOW,
      opacity: 0.1,
    },
    {
      path: 'M-16-10L-13 32M-6-6L-5 35M5-6L4 35M15-10L12 32',
      color: HIGHLIGHT,
      strokeWidth: 2.6,
      opacity: 0.3,
    },
    ...drawDrinkSurface(serving, -26),
    {
      path: 'M-26-36C-26-46 26-46 26-36C26-27-26-27-26-36L-20 39C-19 47 19 47 20 39L26-36',
      color: HIGHLIGHT,
      strokeWidth: 1,
      opacity: 0.8,
    },
  ];
}

export function drawTumbler(serving: Serving): Layer[] {
  const { glaze } = serving;
  return [
    {
      path: createCircle(26),
      color: SHADOW,
      opacity: 0.18,
      transform: 'translate(6 41) scale(1 0.26)',
    },
    {
      path: 'M-27-28C-27-41 27-41 27-28Q24-19 26-8C29 10 20 26 17 39C15 46-15 46-17 39C-20 26-29 10-26-8Q-24-19-27-28Z',
      color: glaze.rim,
    },
    {
      path: 'M-26-24C-18-14 18-14 26-24Q24.6-17 26-8C29 10 20 26 17 39Q15 43 5 44Q22 10 17-15Q-12-9-25.4-20Z',
      color: glaze.well,
    },
    {
      path: 'M-26-3Q0 9 26-3M-24.5 13Q0 24 24.5 13M-23 4L-18 12L-13 6L-7 15L0 7L7 15L13 6L18 12L23 4',
      color: glaze.pattern,
      strokeWidth: 1.1,
    },
    ...drawDrinkSurface(serving, -27.5),
  ];
}
