import {
  createCircle,
  createIrregularCircle,
  getNoise,
  placeInDisc,
  placeInRing,
  repeatPath,
  type Placement,
} from './geometry';
import { FOOD_SHADOW, HIGHLIGHT, type Layer } from './layers';

const DOT = 'M-.1 0L.1 0';
const DASH = 'M-.6 0L.6 0';
const BLISTERS = placeInDisc(17, 23, 4).map(
  ([x, y, angleDeg], index): Placement => [
    x,
    y,
    angleDeg,
    0.4 + getNoise(index) * 1.2,
  ],
);

/** One piece of each food, centred on the origin, in a bowl of radius 44. */
export const FOODS = {
  rice: [{ path: 'M-1.6 0L1.6 0', color: '#FFFEF8', strokeWidth: 1.4 }],
  grain: [{ path: DOT, color: '#FCEFC4', strokeWidth: 1.6 }],
  lentil: [{ path: 'M-.3 0L.3 0', color: '#FBDC74', strokeWidth: 2.3 }],
  barley: [
    { path: 'M-.9 0L.9 0', color: '#F8EBCB', strokeWidth: 2.7 },
    { path: 'M-1.4 0L1.4 0', color: '#C9A66B', strokeWidth: 0.35 },
  ],
  flake: [
    {
      path: 'M-2.8 0Q-2.4-1.8 0-1.6Q2.8-1.6 2.8 0Q2.4 1.8 0 1.5Q-2.6 1.8-2.8 0Z',
      color: '#FBF1DA',
    },
  ],
  bean: [
    { path: 'M-.8 0L.8 0', color: '#6F8A35', strokeWidth: 3.2 },
    {
      path: 'M-.6-.6L.6-.6',
      color: HIGHLIGHT,
      strokeWidth: 0.55,
      opacity: 0.75,
    },
  ],
  pea: [
    { path: DOT, color: '#62A63C', strokeWidth: 4 },
    { path: 'M-.6-.6L-.5-.6', color: '#ABD97B', strokeWidth: 1.3 },
  ],
  chickpea: [
    {
      path: 'M4 0Q3.2 .8 2.8 1.8C1 4.6-3.4 3.4-3.4 0C-3.4-3.4 1-4.6 2.8-1.8Q3.2-.8 4 0Z',
      color: '#F5D490',
    },
    { path: 'M2.6 0Q0-.9-1.6 .4', color: '#D3A251', strokeWidth: 0.5 },
  ],
  dice: [
    {
      path: 'M-1.3-1.3L1.4-1.2L1.3 1.3L-1.2 1.4Z',
      color: '#F0812C',
      strokeWidth: 1.2,
    },
  ],
  cube: [
    {
      path: 'M-2.4-2.4L2.5-2.2L2.4 2.4L-2.2 2.5Z',
      color: '#F39A35',
      strokeWidth: 1.6,
    },
    {
      path: 'M-2.2-2.2L1.3-2.1L1.2 1.2L-2.1 1.3Z',
      color: HIGHLIGHT,
      opacity: 0.2,
    },
  ],
  chunk: [
    { path: 'M-3.6-3L3.6-3.6L3 3.4L-3 2.8Z', color: '#F2932F', strokeWidth: 3 },
    {
      path: 'M-3.8-3.2L2.6-3.7Q2.6 2-3.3 1.6Z',
      color: HIGHLIGHT,
      opacity: 0.24,
    },
  ],
  greenBean: [
    { path: 'M-2.8-1L3.4-1L2.8 1L-3.4 1Z', color: '#58A042', strokeWidth: 1.4 },
    {
      path: 'M-2.4 0L2.4 0',
      color: '#C3E69A',
      strokeWidth: 0.45,
      opacity: 0.8,
    },
  ],
  shred: [
    {
      path: 'M-6 1Q-5-2-2.6-1.6Q-1-3.6 1-2.2Q4-3 6.4 .4Q3-.2 1 1.2Q-2 0-6 1Z',
      color: '#F4F0B4',
      strokeWidth: 0.4,
    },
  ],
  asparagus: [
    {
      path: 'M-8-1.2L2-1.1Q5-3 9.5 0Q5 3 2 1.1L-9 1.2Z',
      color: '#5C9E3F',
      strokeWidth: 0.6,
    },
    {
      path: 'M5-1.4L3 0L5 1.4M7.2-.9L5.6 0L7.2 .9M-4-.9L-2.4-.2M-1 .9L.6 .2',
      color: '#2F6A2C',
      strokeWidth: 0.5,
    },
  ],
  fruitSlice: [
    {
      path: 'M-10-2Q0 0 10-2C7 7-7 7-10-2Z',
      color: '#FBE3A0',
      strokeWidth: 0.8,
    },
    { path: 'M10-2C7 7-7 7-10-2', color: '#C98B33', strokeWidth: 1.1 },
  ],
  stewedWedge: [
    {
      path: 'M-8-2Q0-1 8-2C6 6.4-6 6.4-8-2Z',
      color: '#F2C468',
      strokeWidth: 2,
    },
    { path: 'M-8-2Q0-1 8-2Q0 4.6-8-2Z', color: '#FDE7AC', strokeWidth: 1 },
  ],
  gourdSlice: [
    { path: createIrregularCircle(6.4, 1.4, 14), color: '#5F9842' },
    { path: createCircle(5.1), color: '#E6F0BB' },
    {
      path: repeatPath(DASH, placeInRing(6, 2.4)),
      color: '#B1C97B',
      strokeWidth: 0.9,
    },
  ],
  karelaRing: [
    {
      path: repeatPath(DOT, placeInRing(14, 6.4)),
      color: '#55792B',
      strokeWidth: 3.4,
    },
    { path: createIrregularCircle(6.4, 1, 10), color: '#DDC662' },
    {
      path: repeatPath('M0 0Q2-1.8 3 0Q2 1.8 0 0Z', placeInRing(5, 1.2)),
      color: '#A9702A',
    },
  ],
  roastWedge: [
    {
      path: 'M-15-3Q0-5 15-3C10 7-10 7-15-3Z',
      color: '#F4922E',
      strokeWidth: 1,
    },
    { path: 'M-13-2.8Q0-4.6 13-2.8Q0 2.5-13-2.8Z', color: '#FDB95C' },
    {
      path: 'M15-2.6C10 7.4-10 7.4-15-2.6M-5-1L-3.5 1.6M0-1.4L1.6 1.8M5-1.4L6.2 1',
      color: '#9A4124',
      strokeWidth: 1.3,
    },
  ],
  ball: [
    { path: createIrregularCircle(10.2, 0.7, 12), color: '#C98F45' },
    {
      path: 'M7-7C16 3 3 16-7 7C2 10 10 2 7-7Z',
      color: FOOD_SHADOW,
      opacity: 0.3,
    },
    {
      path: repeatPath('M-.45 0L.45 0', placeInDisc(30, 8.8, 3)),
      color: '#FFF6E0',
      strokeWidth: 0.85,
    },
  ],
  makhana: [
    { path: createIrregularCircle(5.8, 1.4, 9), color: '#E6CC98' },
    { path: createCircle(4.6, -0.3, -0.3), color: '#FFF6DF' },
    { path: 'M1.6 3.8Q2.6 2.4 4.4 1.4Q4 3.8 1.6 3.8Z', color: '#B27A3E' },
  ],
  dhokla: [
    { path: 'M-14 0L1-15L16 0L1 15Z', color: '#E7B232', strokeWidth: 1.6 },
    {
      path: 'M-11.5 0L1-12.5L13.5 0L1 12.5Z',
      color: '#FBDA62',
      strokeWidth: 2.4,
    },
    {
      path: repeatPath(DOT, placeInDisc(16, 9.5, 2)),
      color: '#E3AE30',
      strokeWidth: 0.8,
    },
  ],
  flatbread: [
    { path: createIrregularCircle(28, 1.8, 16), color: '#E5BD7C' },
    {
      path: createIrregularCircle(25.5, 3, 14),
      color: HIGHLIGHT,
      opacity: 0.25,
    },
    {
      path: repeatPath(createIrregularCircle(3.2, 3, 7), BLISTERS),
      color: '#C4802F',
      opacity: 0.35,
    },
    {
      path: repeatPath(createIrregularCircle(1.4, 2, 7), BLISTERS),
      color: '#94531D',
      opacity: 0.6,
    },
  ],
  foldedPancake: [
    {
      path: 'M-28 10Q0 14 28 10C29-6 16-17 0-17C-16-17-29-6-28 10Z',
      color: '#D9952F',
    },
    {
      path: 'M-26 10Q0 13.4 26 10C26-5 15-15 0-15C-14-15.6-27-5-26 10Z',
      color: '#F7CF5E',
    },
    {
      path: 'M-20 7Q-19-4-10-8M-4-10Q10-11 17-2M20 3L20.5 7M-12 8Q-10-2 0-3M6-2Q12 1 13 8M-4 8Q0 2 5 7',
      color: '#D4892A',
      strokeWidth: 1.8,
      opacity: 0.6,
    },
  ],
} satisfies Record<string, Layer[]>;
