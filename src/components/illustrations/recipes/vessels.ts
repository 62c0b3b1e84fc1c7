import { drawCup, drawGlass, drawTumbler } from './drinkVessels';
import { drawLiquid, drawMound, type Serving } from './foodSurfaces';
import { createCircle, placeInRing, repeatPath } from './geometry';
import { addShadow, type Layer } from './layers';

type Vessel = {
  view: 'top' | 'side';
  /** The radius of the surface that toppings are arranged on. */
  foodRadius: number;
  drawServing: (serving: Serving) => Layer[];
};

function drawBowl({ glaze, foodColor, toppings }: Serving): Layer[] {
  return [
    ...addShadow([{ path: createCircle(44), color: glaze.rim }], 4),
    {
      path: repeatPath('M-.7-.7L.7 .7', placeInRing(48, 41.5)),
      color: glaze.pattern,
      strokeWidth: 0.8,
    },
    { path: createCircle(39), color: glaze.well },
    ...drawLiquid(foodColor, 35.5),
    ...toppings,
  ];
}

function drawKadai({ glaze, foodColor, toppings }: Serving): Layer[] {
  const handles = placeInRing(2, 40, 35);
  return [
    ...addShadow(
      [
        {
          path: repeatPath('M0-10C15-11 15 11 0 10', handles),
          color: glaze.rim,
          strokeWidth: 3.2,
        },
      ],
      2,
    ),
    ...addShadow([{ path: createCircle(43), color: glaze.rim }], 4),
    { path: createCircle(40.5), color: glaze.well },
    {
      path: repeatPath('M-3-9L-3-9.2M-3 9L-3 9.2', handles),
      color: glaze.pattern,
      strokeWidth: 1.8,
    },
    ...drawLiquid(foodColor, 35.5),
    ...toppings,
  ];
}

function drawPlate({ glaze, foodColor, toppings }: Serving): Layer[] {
  return [
    ...addShadow([{ path: createCircle(46), color: glaze.rim }], 2.6),
    {
      path: repeatPath(
        'M-1.4-5.4Q4 0-1.4 5.4M-1 0L-.8 0',
        placeInRing(24, 42.6),
      ),
      color: glaze.pattern,
      strokeWidth: 0.7,
    },
    { path: createCircle(38.5), color: glaze.well },
    ...drawMound(foodColor),
    ...toppings,
  ];
}

function drawLeafPlate({ glaze, foodColor, toppings }: Serving): Layer[] {
  const leafRadius = 41;
  const veins = Array.from({ length: 19 }, (_, index) => {
    const x = (index - 9) * 4.2;
    const y = Math.floor(Math.sqrt(leafRadius ** 2 - x ** 2));
    return `M${x.toFixed(1)} ${-y}V${y}`;
  });
  return [
    ...addShadow([{ path: createCircle(46), color: glaze.rim }], 2.6),
    { path: createCircle(43.5), color: glaze.well },
    { path: createCircle(leafRadius), color: '#3C8746' },
    {
      path: veins.join(''),
      color: '#69AC60',
      strokeWidth: 0.6,
      transform: 'rotate(32)',
    },
    ...drawMound(foodColor),
    ...toppings,
  ];
}

export const VESSELS = {
  bowl: { view: 'top', foodRadius: 35, drawServing: drawBowl },
  kadai: { view: 'top', foodRadius: 35, drawServing: drawKadai },
  plate: { view: 'top', foodRadius: 34, drawServing: drawPlate },
  leafPlate: { view: 'top', foodRadius: 34, drawServing: drawLeafPlate },
  cup: { view: 'top', foodRadius: 26, drawServing: drawCup },
  glass: { view: 'side', foodRadius: 18, drawServing: drawGlass },
  tumbler: { view: 'side', foodRadius: 18, drawServing: drawTumbler },
} satisfies Record<string, Vessel>;
