import { FOODS } from './foods';
import { GARNISHES } from './garnishes';
import {
  createCircle,
  placeInDisc,
  placeInRing,
  repeatPath,
  type Placement,
} from './geometry';
import { FOOD_SHADOW, repeatLayers, type Layer } from './layers';
import {
  drawAmla,
  drawApple,
  drawCarrot,
  drawCitrusHalf,
  drawCoconut,
  drawGinger,
  drawPeaPod,
  drawPear,
  drawPomegranate,
  drawTomato,
} from './produce';

const TRIO: Placement[] = [
  [-6, -5, 20, 1.3],
  [6, -2, 110, 1.3],
  [-1, 7, -25, 1.3],
];
const SPRIG_LEAVES: Placement[] = [
  [0, -10, -90, 1],
  [0, -5, -30, 0.9],
  [0, -5, -150, 0.9],
  [0, 6, -15, 1],
  [0, 6, -165, 1],
];
const PINNATE_LEAVES: Placement[] = [
  [0, -11, -90, 0.85],
  ...[-9, -2, 5, 12].flatMap((y): Placement[] => [
    [0, y, -35, 0.85],
    [0, y + 1, -145, 0.85],
  ]),
];

function drawSprig(leaf: Layer[], placements: Placement[]): Layer[] {
  return [
    ...repeatLayers(leaf, placements),
    { path: 'M0-11L0 10Q0 17 2 22', color: '#67A557', strokeWidth: 0.9 },
  ];
}

function drawSpiceDish(color: string, grainColor: string): Layer[] {
  return [
    { path: createCircle(10.5), color: '#FBF3E2' },
    { path: createCircle(8.4), color },
    {
      path: repeatPath('M-.4 0L.4 0', placeInDisc(26, 7, 1)),
      color: grainColor,
      strokeWidth: 1.2,
    },
  ];
}

function drawGrainEar(): Layer[] {
  const kernels = [-12, -7.5, -3, 1.5, 6].flatMap((y): Placement[] => [
    [0, y, -58, 1],
    [0, y, -122, 1],
  ]);
  return [
    {
      path: repeatPath('M0 0Q4-3.4 8 0Q4 3.4 0 0Z', kernels),
      color: '#DDAE55',
    },
    {
      path: `${repeatPath('M3 0L13 0', kernels)}M0-14L0 22`,
      color: '#B98733',
      strokeWidth: 0.5,
    },
  ];
}

function drawTrio(color: string): Layer[] {
  return repeatLayers(
    [
      { path: 'M4.8 0C2-3.6-4.4-3.2-4.4 0C-4.4 3.2 2 3.6 4.8 0Z', color },
      {
        path: 'M-3-.8Q0-1.6 3-.3M-3 .9Q0 1.4 2.6 .6',
        color: FOOD_SHADOW,
        strokeWidth: 0.45,
        opacity: 0.6,
      },
    ],
    TRIO,
  );
}

/** Raw ingredients that lie beside the vessel, each centred on the origin. */
export const SIDE_PROPS = {
  coriander: () => drawSprig(GARNISHES.coriander, SPRIG_LEAVES),
  mint: () => drawSprig(GARNISHES.mint, SPRIG_LEAVES),
  dill: () => drawSprig(GARNISHES.dill, SPRIG_LEAVES),
  curryLeaves: () => drawSprig(GARNISHES.curryLeaf, PINNATE_LEAVES),
  turmeric: () => drawSpiceDish('#E99A14', '#F3B02E'),
  cumin: () => drawSpiceDish('#70451F', '#B0814A'),
  fennel: () => drawSpiceDish('#7C8E42', '#BECB7F'),
  pepper: () => drawSpiceDish('#2D2320', '#65524A'),
  saffron: () => drawSpiceDish('#A82715', '#E85A24'),
  grain: () => drawSpiceDish('#C9A468', '#F5E5BF'),
  mung: () => drawSpiceDish('#D9A625', '#FBDF78'),
  lime: () => drawCitrusHalf('#5DA034', '#BFDC6C'),
  lemon: () => drawCitrusHalf('#F2C422', '#FAE372'),
  apple: drawApple,
  tomato: drawTomato,
  amla: drawAmla,
  pear: drawPear,
  wheat: drawGrainEar,
  tulsi: () => repeatLayers(GARNISHES.mint, placeInRing(4, 0.5, 20)),
  coconut: drawCoconut,
  pomegranate: drawPomegranate,
  ginger: drawGinger,
  carrot: drawCarrot,
  peaPod: drawPeaPod,
  almonds: () => drawTrio('#C68548'),
  dates: () => drawTrio('#8A4226'),
  cardamom: () => repeatLayers(GARNISHES.cardamom, TRIO),
  petals: () => repeatLayers(GARNISHES.petal, TRIO),
  cucumber: () =>
    repeatLayers(FOODS.gourdSlice, [
      [0, -7, 0, 1.15],
      [1, 8, 40, 1.15],
    ]),
  cinnamon: () =>
    repeatLayers(GARNISHES.cinnamon, [
      [-3, 0, 86, 1.1],
      [3, 2, 96, 1.1],
    ]),
  asparagus: () =>
    repeatLayers(FOODS.asparagus, [
      [-3.5, 0, -94, 1.7],
      [3.5, 2, -84, 1.7],
    ]),
} satisfies Record<string, () => Layer[]>;
