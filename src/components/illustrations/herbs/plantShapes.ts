import { formatPoint } from '../parts/pathGeometry';
import {
  bendShape,
  copyShape,
  createLeaf,
  createShape,
  createSprig,
  repeatShape,
} from './plantGeometry';

const CIRCLE = '2.07 -5, 5 -2.07, 5 2.07, 2.07 5';
const SCALLOPS = Array.from({ length: 23 }, (_, index) => {
  const angle = 2.72 - index * 0.12;
  const radius = index % 3 === 2 ? 4.4 : 5.1;
  return formatPoint(1.1 * radius * Math.sin(angle), radius * Math.cos(angle));
}).join(', ');
const NEEDLE = { stalks: 'M0 0Q-.6 -5 .6 -10' };

export const OVATE_LEAF = bendShape(
  createLeaf('0 0, 3.2 1.6, 3.3 5.2, 1 8.2, 0 10', 4, 2.1),
  1.2,
);
const NARROW_LEAF = bendShape(
  createShape('0 0, 1.3 2.5, 1.2 6, 0 10', 0, [0]),
  2.2,
);
export const LONG_LEAF = bendShape(
  createLeaf('0 0, 2.1 2.4, 2.2 6.6, 0 10', 7, 1.5),
  1.6,
);
const ROUND_LEAF = createShape('0 0, 1 2.5, 2.9 6.5, 1.9 10', 0);
export const HEART_LEAF = bendShape(
  createShape(
    '0 0, 2 -1, 4.6 2, 3.2 6, .6 8, 0 10',
    0,
    [-0.7, -0.35, 0, 0.35, 0.7],
  ),
  1,
);
export const TOOTHED_LEAF = createLeaf(
  '0 0, 2 1, 3.6 3.2, 2.5 3.1, 3.9 5.2, 2.4 4.9, 3.3 7.1, 1.8 6.6, 2.2 8.8, .9 8.2, 0 10',
  4,
  2,
);
export const FAN_LEAF = {
  ...createShape(`0 0, ${SCALLOPS}`, 0),
  veins: repeatShape(NEEDLE, 7, index => ({
    scaleX: 0.4,
    angle: index * 40 - 120,
  })).stalks,
};
export const LOBED_LEAF = copyShape(
  createLeaf(
    '0 0, .4 2.5, 4 5, 4 6.6, 2.4 6, 4 8, 2.6 8.6, .6 6.4, 2.4 9.6, .8 9, .5 10.6',
    2,
    0.5,
  ),
  '0 0 .8 -72, 0 0, 0 0 .8 72',
);
export const TREFOIL = copyShape(
  createShape('0 0, .6 2.5, 3 7, 1.7 10', 0, [0]),
  '0 0 .85 -68, 0 0, 0 0 .85 68',
);

export const BERRY = {
  ...createShape(CIRCLE, 0.55),
  veins: 'M-3.4 -1Q-3 -3 -1 -3.4',
};
export const RIBBED_FRUIT = createShape(
  CIRCLE,
  0.55,
  [-0.72, -0.26, 0.26, 0.72],
);
export const POD = createShape(
  '1 0, 3 2, 3 6.5, .5 9, 0 10',
  0.3,
  [-0.65, -0.2, 0.3, 0.7],
);
export const HUSK = createShape(
  '0 .4, 3 -.4, 5 3.4, 2.6 7.6, 0 10',
  0.35,
  [-0.7, -0.3, 0.35, 0.7],
);
export const LONG_POD = bendShape(
  createShape('0 0, .5 .6, .5 6.5, .1 8, 0 10', 0),
  2.6,
);
export const SEED = bendShape(
  createShape('0 0, 1.7 2, 1.7 8, 0 10', 0.2, [-0.5, 0, 0.5]),
  0.9,
);
export const NUGGET = {
  ...createShape('3 -5, 4.4 -3.6, 3.6 3.6, 2.4 5', 0.4),
  grooves: 'M-3 2Q-1 1 1 -2.6',
};

export const TUBER = bendShape(
  createShape('0 0, .15 1.6, 1.2 4.5, 1 7.6, 0 10', 0.3),
  1,
);
export const TAPROOT = bendShape(
  {
    ...createShape('1.2 0, 1.5 1.5, .8 5, .25 8, 0 10', 0.3),
    grooves:
      'M-1.2 -1.4L0 -1.5M1 -2.5L0 -2.6M-.9 -3.6L.1 -3.7M-.6 -5.4L.2 -5.5',
  },
  1.3,
);
export const RHIZOME = {
  ...createShape('1.6 0, 2.6 2, 1.8 4.4, 2.7 7, 1.6 10', 0.5),
  grooves:
    'M-2 -2.4Q0 -1.7 1.4 -2.2M-1.9 -4.6Q0 -3.9 1.9 -4.6M-2 -7.4Q0 -6.7 1.2 -7.2',
};
export const STICK = {
  ...createShape('.75 0, .75 0, .75 9.8, .7 10', 0.35),
  grooves: 'M0 0L.1 -5L0 -10M-.4 -2L-.4 -4.4M-.35 -6L-.4 -9',
};
export const SLICE = {
  ...createShape(CIRCLE, 1),
  grooves: copyShape(BERRY, '0 0, 0 0 .62').body,
};
export const SCROLL = {
  body: BERRY.body,
  grooves:
    'M0 -5C-5 -4 -5 3.6 0 3.6C4.2 3.6 4.2 -2.6 0 -2.6C-2.6 -2.4 -2.6 1.6 0 1.6Q2 1 .6 -.6',
};
export const BOWL = createShape('2 0, 2 .4, 4.6 1.4, 5 4, 5 4', 0.5);
export const MOUND = createShape('4.5 0, 4.5 0, 2.2 3, .7 4.6', 0.3);

export const FLOWER = repeatShape(ROUND_LEAF, 5, index => ({
  scaleX: 0.7,
  scaleY: 0.5,
  angle: index * 72,
}));
export const DOT = { body: BERRY.body };
const UMBEL_RAYS =
  '0 0 1 -56, 0 0 .95 -30, 0 0 .92 -4, 0 0 .95 22, 0 0 1 48, 0 0 .66 -18, 0 0 .66 12';
export const UMBEL_STALKS = copyShape(
  { stalks: 'M0 0Q-.4 -4 0 -9.6M-1.3 -9L0 -7.4L1.3 -9' },
  UMBEL_RAYS,
);
export const UMBEL_FLORETS = copyShape(
  copyShape(
    DOT,
    '-1.4 -9 .11, -.6 -9.9 .11, 0 -8.9 .1, .6 -9.9 .11, 1.4 -9 .11',
  ),
  UMBEL_RAYS,
);
export const GLOBE_STALKS = repeatShape(NEEDLE, 11, index => ({
  angle: index * 30 - 150,
}));
export const GLOBE_FLORETS = repeatShape(
  copyShape(DOT, '.6 -10 .28, 1.8 -6.4 .2'),
  11,
  index => ({ angle: index * 30 - 150 }),
);

export const FLESHY_SPRIG = createSprig(ROUND_LEAF, 4, 0.24, 60);
export const PINNATE_LEAF = createSprig(
  createShape('0 0, 3 2, 3 7, .8 10', 0, [0]),
  5,
  0.24,
  66,
);
export const FEATHER_LEAF = createSprig(
  { body: createShape('1 0, 1.5 3, 1.3 10', 0).body },
  13,
  0.17,
  70,
);
export const REED = createSprig(NARROW_LEAF, 3, 0.5, 42);
export const FLOWER_SPIKE = createSprig(
  copyShape(ROUND_LEAF, '0 0 1 -24, 0 0 1 24'),
  6,
  0.15,
  62,
);
export const BERRY_SPIKE = createSprig(copyShape(BERRY, '0 -5'), 7, 0.13, 80);
export const NEEDLE_SPRAY = createSprig(
  copyShape(NEEDLE, '0 0 .9 -24, 0 0, 0 0 .9 24'),
  7,
  0.17,
  52,
);
export const FROND = createSprig(createSprig(NEEDLE, 3, 0.4, 36), 3, 0.42, 46);
