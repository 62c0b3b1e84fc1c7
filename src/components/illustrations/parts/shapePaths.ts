import { repeatPath } from './pathGeometry';

// Every outline runs clockwise: under the nonzero fill rule, an anticlockwise
// outline would cut a hole where merged shapes overlap.
export const DOT = 'M-1 0C-1 -1.33 1 -1.33 1 0C1 1.33 -1 1.33 -1 0Z';
export const OVAL = 'M-5 0C-5 -1.5 5 -1.5 5 0C5 1.5 -5 1.5 -5 0Z';
export const GLINT = 'M-5 0Q0 -.6 5 0Q0 .6 -5 0Z';
export const SPARKLE = 'M0 -2Q.2 -.2 2 0Q.2 .2 0 2Q-.2 .2 -2 0Q-.2 -.2 0 -2Z';
export const RAIN = 'M1 -4L-.7 4L-1.2 3.9Z';
export const DROP =
  'M0 -10C1 -7 3.2 -5.4 3.2 -3C3.2 1 -3.2 1 -3.2 -3C-3.2 -5.4 -1 -7 0 -10Z';
export const FLAME =
  'M0 0C-4.6 0 -4.6 -3.6 -2.8 -6.4Q-2.6 -5 -1.8 -4.6C-2.2 -7 .4 -7.8 .2 -10Q2.8 -7.6 2 -4.4Q3 -4.8 3.2 -5.8C4.8 -3 4 0 0 0Z';
export const BOWL = 'M-5 -4L5 -4C5.2 -1 3 .5 0 .5C-3 .5 -5.2 -1 -5 -4Z';
export const STONE =
  'M-5 -1.4C-5 -3.4 -2 -4.1 .6 -4C3 -3.9 5 -3 5 -1.5C5 .6 -5 .6 -5 -1.4Z';
export const CLOUD =
  'M-9 0C-11 0 -10.5 -3 -7.4 -2.6C-7.4 -5 -4.8 -5.6 -3.4 -4.6C-2.6 -8.6 3.2 -8.4 3.6 -4.2C5.2 -5 7.2 -4 7.2 -2.4C10.5 -2.8 11 0 9 0Z';
export const BIRD =
  'M-5 -1.6Q-2 -2.8 0 -.4Q1.8 -3.2 5 -2.6Q2 -2 .1 .8Q-2 -1.4 -5 -1.6Z';
export const CRANE =
  'M-11 1.8L-4.6 .5Q-3 -.4 -1.6 -.6Q-2.4 -4 -6.4 -8.4Q1.4 -6.4 2 -.8Q5 -.8 7 -2Q8 -2.4 8.6 -1.8L11 -1.6L8 -1Q5 .6 2.4 1.1Q1.4 5 -4 6.6Q-1.6 4 -1.6 1.8L-4.6 1.1Z';
export const LEAF = 'M0 0C-3.4 -3 -3 -7.4 0 -10C3 -7.4 3.4 -3 0 0Z';
export const BLADE = 'M-.4 0Q-.4 -6 2 -10Q.3 -5.6 .4 0Z';
export const PLUME =
  'M-.08 0Q0 -4 1 -6.6Q1 -9 3.4 -10Q2.6 -7.6 1.1 -6.5Q.1 -4 .08 0Z';
export const LILY_PAD =
  'M0 0L1.4 1.6C-6.6 2.4 -6.8 -1.7 0 -1.7C5 -1.7 6.2 .4 3.4 1.2Z';
export const BLOSSOM = repeatPath(
  'M0 0C-1.1 -.8 -.7 -1.8 .1 -2C.8 -1.6 .8 -.7 0 0Z',
  '0 0, 0 0 1 72, 0 0 1 144, 0 0 1 216, 0 0 1 288',
);
export const SPRIG =
  'M-.07 0L-.04 -7.8L.04 -7.8L.07 0Z' +
  repeatPath(
    LEAF,
    '0 -1.4 .35 -54, 0 -2.3 .34 54, 0 -3.6 .31 -50, 0 -4.5 .3 50, 0 -5.7 .26 -46, 0 -6.5 .24 46, 0 -7.6 .24',
  );
export const PINE =
  'M0 -10Q.5 -8.2 1.4 -7L.7 -7.1Q1.3 -5.4 2.2 -4.4L1.2 -4.5Q1.9 -2.6 3 -1.5L.2 -1.7L.2 0L-.2 0L-.2 -1.7L-3 -1.5Q-1.9 -2.6 -1.2 -4.5L-2.2 -4.4Q-1.3 -5.4 -.7 -7.1L-1.4 -7Q-.5 -8.2 0 -10Z';
export const TRUNK =
  'M-.5 0Q-.1 -3 -.2 -4L0 -8.6L.25 -4Q.2 -2 .5 0Z' +
  repeatPath(
    BLADE,
    '0 -2.6 .5 28, 0 -3.2 .46 -52, 0 -4.8 .33 20, 0 -5.4 .28 -42, 1.4 -4.7 .2 58, -1.7 -4.9 .22 -16',
  );
export const CROWN = repeatPath(
  DOT,
  '0 -1.4 2.4, -2.4 -.2 1.9, 2.4 -.3 2, -3.6 1.2 1.3, 3.7 1.2 1.3, -1.3 1.2 1.6, 1.4 1.1 1.6',
);
export const PALM =
  'M-.3 0Q-.2 -4 .8 -8L1.1 -8Q.3 -4 .3 0Z' +
  repeatPath(
    'M0 0Q2.2 -1.9 4 .7Q2 -.5 0 0Z',
    '1 -8 .8 -48, 1 -8 1 -8, 1 -8 .85 34',
  ) +
  repeatPath(
    'M0 0Q-2 -.5 -4 .7Q-2.2 -1.9 0 0Z',
    '1 -8 .8 54, 1 -8 1 12, 1 -8 .85 -28',
  );
export const REFLECTION = repeatPath(
  GLINT,
  '0 0 3, 2 4 2.2, -2 8 3.2, 3 13 2.4, -2 18 2, 1 23 1.5, -1 28 1',
);
export const WAVE =
  'M-18 0C-8 -1 -7 -11 2 -11C6 -11 8.4 -8 7 -6C5 -8.4 1.6 -7 2 -4.4C2.6 -1 9 -.4 16 0Z';
export const CRESCENT =
  'M0 -5C-3 -1 1 4 4.8 1.6C3.4 6 -3 6.4 -4.8 1.6C-5.8 -1.6 -3.4 -5 0 -5Z';
export const WIND =
  'M-44 30C-24 22 -6 36 14 28C24 23 18 13 11 17C8 19 9 23 12 23M-26 39C-8 35 8 43 32 36C40 33 37 26 32 28M-116 26Q-98 20 -76 27M66 24Q88 31 110 22';
