import { createCircle } from './geometry';
import { HIGHLIGHT, type Layer } from './layers';

/** One piece of each garnish. A leaf has its stalk at the origin. */
export const GARNISHES = {
  coriander: [
    {
      path: 'M0 0Q1-4 3-5.5Q4.5-6.5 5-5Q7-5.5 6.8-3.8Q6.5-2.5 5-1.5Q8-3.5 9.5-2.3Q10.5-1.8 10-1Q12.5 0 10 1Q10.5 1.8 9.5 2.3Q8 3.5 5 1.5Q6.5 2.5 6.8 3.8Q7 5.5 5 5Q4.5 6.5 3 5.5Q1 4 0 0Z',
      color: '#3F9147',
    },
    {
      path: 'M-1 0L8.5 0M1 0L4.4-3.8M1 0L4.4 3.8',
      color: '#9AD183',
      strokeWidth: 0.4,
    },
  ],
  curryLeaf: [
    { path: 'M0 0C3-4 8-3.4 13 0C8 3.4 3 4 0 0Z', color: '#337D40' },
    { path: 'M0 0L10.5 0', color: '#86BE73', strokeWidth: 0.45 },
  ],
  mint: [
    {
      path: 'M0 0Q0-4 4-4.8L5-4.2L6.6-4.7L7.6-3.6L9.2-3.7L9.8-2.4L11.3-2L13 0L11.3 2L9.8 2.4L9.2 3.7L7.6 3.6L6.6 4.7L5 4.2L4 4.8Q0 4 0 0Z',
      color: '#47A35E',
    },
    {
      path: 'M0 0L10.5 0M5-2.8L2.5 0L5 2.8M8-2L6 0L8 2',
      color: '#ADE0A2',
      strokeWidth: 0.45,
    },
  ],
  dill: [
    {
      path: 'M0 0L13 0M7-4.5L2.5 0L7 4.5M10-3.6L6 0L10 3.6M12-2L9.3 0L12 2M5-2.5L5-4.8M5 2.5L5 4.8',
      color: '#428C46',
      strokeWidth: 0.65,
    },
  ],
  greens: [
    {
      path: 'M-6 0Q-5-4-2-2.6Q1-5 3-2.4Q6-2.6 6.5 .6Q4 1 3 3Q0 1.6-2 3.2Q-3 .6-6 0Z',
      color: '#37743A',
    },
    { path: 'M-4.5-.4Q0-1.4 5 0', color: '#79AE5F', strokeWidth: 0.5 },
  ],
  choppedHerb: [
    {
      path: 'M-1.4-.4L.2-1.1L1.5 .2L-.3 1Z',
      color: '#44883A',
      strokeWidth: 0.3,
    },
  ],
  longSeed: [{ path: 'M-1.6 0Q0-1.1 1.6 0Q0 1.1-1.6 0Z', color: '#75441B' }],
  roundSeed: [{ path: 'M0 0L.1 .1', color: '#3A2620', strokeWidth: 1.2 }],
  groundSpice: [
    { path: 'M0 0L.1 .1M1.6 1L1.7 1.1', color: '#8E5627', strokeWidth: 0.55 },
  ],
  coconut: [{ path: 'M-1.5 0Q0-1 1.5 .2', color: '#FFFEFA', strokeWidth: 0.9 }],
  saffron: [
    {
      path: 'M-3 0Q-1-1.6 .5-.2Q1.6 .8 3 0',
      color: '#D5401B',
      strokeWidth: 0.6,
    },
  ],
  ginger: [{ path: 'M-4.5 0L4.5 0', color: '#E9B850', strokeWidth: 1.2 }],
  almond: [
    { path: 'M4.5 0C1-3.6-4-3-4 0C-4 3 1 3.6 4.5 0Z', color: '#B9753B' },
    {
      path: 'M3.5 0C.8-2.8-3.4-2.3-3.4 0C-3.4 2.3 .8 2.8 3.5 0Z',
      color: '#FCEED0',
    },
  ],
  pistachio: [
    { path: 'M-2.8 0Q0-2.6 2.8 0Q0 2.2-2.8 0Z', color: '#7EA83E' },
    { path: 'M-1.4 0L1.4 0', color: '#CADD7E', strokeWidth: 0.7 },
  ],
  cashew: [
    {
      path: 'M-3-1.2C-2.6 2.8 2.6 2.8 3-1.2',
      color: '#DDA153',
      strokeWidth: 3.1,
    },
    {
      path: 'M-3-1.2C-2.6 2.4 2.4 2.4 2.8-1',
      color: '#F5D198',
      strokeWidth: 1.3,
    },
  ],
  driedFruit: [
    {
      path: 'M-2-1L1.6-1.3L2.2 .8L-1.4 1.2Z',
      color: '#66301C',
      strokeWidth: 1.8,
    },
    { path: 'M-1.5-.7L1.2-.9', color: '#A9623A', strokeWidth: 0.6 },
  ],
  pomegranate: [
    { path: 'M2.4 0C0-3-2.2-1.6-2.2 0C-2.2 1.6 0 3 2.4 0Z', color: '#C51F43' },
    { path: 'M-1-.5L-.4-.7', color: '#FCA5B1', strokeWidth: 0.7 },
  ],
  petal: [
    { path: 'M-3.5 0C-1-5 5-3.6 3.4 0C5 3.6-1 5-3.5 0Z', color: '#D8426F' },
    { path: 'M-2 0Q0-1.6 2-1.6', color: '#F59AB4', strokeWidth: 0.7 },
  ],
  cardamom: [
    { path: 'M-4.6 0C-2-3.2 2-3.2 5 0C2 3.2-2 3.2-4.6 0Z', color: '#93B05C' },
    {
      path: 'M-3.6 0Q0-1.9 4 0Q0 1.9-3.6 0',
      color: '#61803A',
      strokeWidth: 0.35,
    },
  ],
  cinnamon: [
    {
      path: 'M-13-1.7L13-1.7L13 1.7L-13 1.7Z',
      color: '#9B5328',
      strokeWidth: 1,
    },
    { path: 'M-13 .5L13-.2', color: '#622F14', strokeWidth: 0.7 },
    { path: 'M-12-1.1L7-1.3', color: '#C98450', strokeWidth: 0.6 },
  ],
  citrusWedge: [
    { path: 'M-10-3C-9 10 9 10 10-3Z', color: '#62A332' },
    { path: 'M-8.8-3C-8 8.2 8 8.2 8.8-3Z', color: '#FBFBDF' },
    {
      path: 'M-1-2.4L-7.8-2.4Q-7.3 .6-5.3 2.4ZM-.4-1.8L-4.5 3Q-2.6 4.4-.4 4.5ZM.4-1.8L4.5 3Q2.6 4.4 .4 4.5ZM1-2.4L7.8-2.4Q7.3 .6 5.3 2.4Z',
      color: '#DDE36E',
    },
  ],
  ghee: [
    {
      path:
        'M-13 3C-15-6-6-8-2-8C3-13 13-9 11-2C16 4 9 10 3 7C-2 12-11 10-13 3Z' +
        createCircle(2, 16, -9) +
        createCircle(1.4, -15, 11) +
        createCircle(1.1, 9, 13),
      color: '#F3B426',
      opacity: 0.7,
    },
    {
      path: 'M-10.6 0Q-10-4.4-5.6-5.4',
      color: HIGHLIGHT,
      strokeWidth: 0.9,
      opacity: 0.6,
    },
  ],
  swirl: [
    {
      path: 'M0 1C6-2 3-9-4-8C-15-6-16 9-5 14C9 20 23 8 20-7C18-18 8-24-4-23C8-22 16-15 17-6C18 7 7 15-4 10.6C-12 7-11-4-3.5-5.6C1-6.4 3.6-2.4 0 1Z',
      color: '#FFF9EA',
    },
  ],
} satisfies Record<string, Layer[]>;
