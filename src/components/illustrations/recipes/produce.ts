import { GARNISHES } from './garnishes';
import {
  createCircle,
  createIrregularCircle,
  placeInDisc,
  placeInRing,
  repeatPath,
} from './geometry';
import { HIGHLIGHT, repeatLayers, type Layer } from './layers';

const LEAF_GREEN = '#4A9147';

export function drawCitrusHalf(rindColor: string, fleshColor: string): Layer[] {
  return [
    { path: createCircle(10.5), color: rindColor },
    { path: createCircle(9.3), color: '#FDFCE6' },
    {
      path: repeatPath('M0 0L6.6-2.7Q7.9 0 6.6 2.7Z', placeInRing(8, 1.2)),
      color: fleshColor,
    },
  ];
}

export function drawApple(): Layer[] {
  return [
    { path: 'M0-7C12-13 14 9 3 10L-3 10C-14 9-12-13 0-7Z', color: '#D4473F' },
    {
      path: 'M-7 0Q-7-4-4-5',
      color: HIGHLIGHT,
      strokeWidth: 1.4,
      opacity: 0.45,
    },
    {
      path: 'M0-6Q1-13 9-12Q7-6 0-6L-2-11Z',
      color: LEAF_GREEN,
      strokeWidth: 0.8,
    },
  ];
}

export function drawPear(): Layer[] {
  return [
    {
      path: 'M0-11C5-11 4-5 7-1C13 8 5 12 0 12C-5 12-13 8-7-1C-4-5-5-11 0-11Z',
      color: '#C5C953',
    },
    {
      path: 'M-6 6Q-7 2-4-1',
      color: HIGHLIGHT,
      strokeWidth: 1.4,
      opacity: 0.45,
    },
    {
      path: 'M0-10Q3-16 9-13Q6-9 0-10L-1-14Z',
      color: LEAF_GREEN,
      strokeWidth: 0.8,
    },
  ];
}

export function drawCoconut(): Layer[] {
  return [
    { path: createIrregularCircle(12, 1.2, 20), color: '#7D4C2B' },
    { path: createCircle(9.9), color: '#FFFEF9' },
    { path: createCircle(7), color: '#E3D9C5' },
    { path: createCircle(5.8, 0.8, 0.9), color: '#F3EDDF' },
  ];
}

export function drawPomegranate(): Layer[] {
  return [
    {
      path: `${createCircle(10.5)}M-3-9L-4-14L-1.4-12L0-14.6L1.4-12L4-14L3-9Z`,
      color: '#BE2F43',
    },
    { path: createCircle(9), color: '#FBE6CE' },
    {
      path: repeatPath('M-.2 0L.2 0', placeInDisc(22, 7.2, 2)),
      color: '#C51F43',
      strokeWidth: 2.3,
    },
  ];
}

export function drawGinger(): Layer[] {
  return [
    {
      path: 'M1 13Q-2 3 1-4L-1-12M0 4L-7-1L-8-5M1-2L7-6M1 8L6 5',
      color: '#D6A867',
      strokeWidth: 6,
    },
    {
      path: 'M-2 9L2 8.4M-2.4 1L2 1M-2-7L2-8M-8 1L-5-2M4-6L6-3',
      color: '#A87A3F',
      strokeWidth: 0.6,
    },
    { path: createCircle(2.4, 1, 13.2), color: '#F9E6A0' },
  ];
}

export function drawCarrot(): Layer[] {
  return [
    {
      path: 'M-4.5-8Q0-12 4.5-8Q4 6 .6 19L-.6 19Q-4 6-4.5-8Z',
      color: '#F0812C',
    },
    {
      path: 'M-4-3L-1-3M3.4 2L.6 2M-2.6 8L0 8',
      color: '#C55C17',
      strokeWidth: 0.6,
    },
    ...repeatLayers(GARNISHES.coriander, [
      [0, -10, -125, 0.9],
      [0, -10, -55, 0.9],
    ]),
  ];
}

export function drawPeaPod(): Layer[] {
  return [
    { path: 'M0-17C8-9 7 9 0 17C-6 9-7-9 0-17Z', color: '#67AA45' },
    { path: 'M0-14C5.6-8 5 8 0 14C-4 8-4.6-8 0-14Z', color: '#36732F' },
    {
      path: [-8.8, -4.4, 0, 4.4, 8.8]
        .map(y => createCircle(2.2, 0.3, y))
        .join(''),
      color: '#A9D974',
    },
  ];
}

export function drawTomato(): Layer[] {
  return [
    { path: createIrregularCircle(11, 1, 10), color: '#E5482B' },
    {
      path: 'M-7.6-1Q-7-5-3.6-7',
      color: HIGHLIGHT,
      strokeWidth: 1.3,
      opacity: 0.45,
    },
    {
      path: repeatPath('M0 0Q2-2.4 6 0Q2 1.6 0 0Z', placeInRing(5, 0)),
      color: LEAF_GREEN,
    },
  ];
}

export function drawAmla(): Layer[] {
  return repeatLayers(
    [
      { path: createCircle(7.4), color: '#B9D062' },
      {
        path: repeatPath('M0 0Q3-1 6.6 0', placeInRing(6, 0)),
        color: '#E6F0AE',
        strokeWidth: 0.5,
      },
      { path: createCircle(0.9), color: '#7A6A2C' },
    ],
    [
      [-5, -5, 0, 1],
      [6, 6, 20, 0.9],
    ],
  );
}
