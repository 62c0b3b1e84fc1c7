import {
  BROWN,
  DARK_GREEN,
  GREEN,
  LIGHT_GREEN,
  TAN,
  drawShapes,
  drawStems,
  type HerbDrawing,
} from './plantParts';
import {
  BERRY,
  BERRY_SPIKE,
  BOWL,
  FROND,
  GLOBE_FLORETS,
  GLOBE_STALKS,
  HEART_LEAF,
  LOBED_LEAF,
  LONG_LEAF,
  LONG_POD,
  MOUND,
  NUGGET,
  POD,
  REED,
  RHIZOME,
  RIBBED_FRUIT,
  SCROLL,
  SEED,
  SLICE,
  STICK,
  TREFOIL,
  UMBEL_FLORETS,
  UMBEL_STALKS,
} from './plantShapes';

export const SPICE_DRAWINGS: Record<string, HerbDrawing> = {
  turmeric: {
    tint: '#E5A020',
    parts: [
      drawStems('M42 72Q42 60 40 50M42 72Q43 60 47 51', GREEN, 2),
      drawShapes(LONG_LEAF, DARK_GREEN, '41 56 -3.7 -32, 45 56 4.1 36'),
      drawShapes(LONG_LEAF, GREEN, '42 58 5 -4'),
      drawShapes(
        RHIZOME,
        '#B9742F',
        '44 74 2 58, 31 78 1.6 -32, 36 78 1.9 122',
      ),
      drawShapes(RHIZOME, '#D08A38', '46 72 3 246'),
      drawShapes(MOUND, '#F7A91B', '70 78 2.9'),
      drawShapes(BOWL, '#A65C32', '70 89 3'),
      drawShapes(SLICE, '#F59A1B', '19 84 1.2'),
    ],
  },
  ginger: {
    tint: '#D9825A',
    parts: [
      drawShapes(REED, DARK_GREEN, '38 54 -2.9 -14'),
      drawShapes(REED, GREEN, '56 48 3.2 2'),
      drawShapes(
        RHIZOME,
        '#C99C62',
        '45 74 2.6 -20, 51 72 3 10, 64 71 2.2 36, 34 76 1.8 -44',
      ),
      drawShapes(RHIZOME, '#E0B97F', '20 80 4.8 80'),
      drawShapes(SLICE, '#F5DF8E', '75 80 1.6'),
    ],
  },
  cinnamon: {
    tint: '#B8603C',
    parts: [
      drawShapes(HEART_LEAF, DARK_GREEN, '46 52 -3.6 -34'),
      drawShapes(HEART_LEAF, GREEN, '58 62 3 98'),
      drawShapes(STICK, '#94502C', '25 72 6.6 40'),
      drawShapes(STICK, '#B96C3A', '34 79 7.2 37'),
      drawShapes(STICK, '#A65C32', '45 83 6.2 35'),
      drawShapes(SCROLL, '#DC9C62', '25 72 1, 34 79 1.08, 45 83 .94'),
    ],
  },
  fenugreek: {
    tint: '#C9A83A',
    parts: [
      drawStems(
        'M44 78Q42 50 48 28M44 62Q36 54 29 52M45 46Q56 42 64 36',
        GREEN,
      ),
      drawShapes(
        LONG_POD,
        '#A9B650',
        '44 66 4.2 62, 44 58 4 54, 45 44 -3.4 -36',
      ),
      drawShapes(TREFOIL, DARK_GREEN, '29 52 1.7 -66'),
      drawShapes(TREFOIL, GREEN, '48 28 1.9 4'),
      drawShapes(TREFOIL, LIGHT_GREEN, '64 36 1.6 52'),
      drawShapes(
        NUGGET,
        '#D69A36',
        '32 82 .75 60, 43 86 .8 -30, 53 80 .75 20, 62 86 .75 100, 69 76 .8 -50',
      ),
    ],
  },
  fennel: {
    tint: '#6FA85A',
    parts: [
      drawShapes(FROND, DARK_GREEN, '47 83 -3.4 -40, 48 72 3.2 48'),
      drawStems('M46 90Q50 64 48 42', GREEN, 1.6),
      drawShapes(UMBEL_STALKS, GREEN, '48 43 3.3 3'),
      drawShapes(UMBEL_FLORETS, '#E8B92E', '48 43 3.3 3'),
      drawShapes(SEED, '#9FB35A', '58 88 1.6 30, 68 86 1.6 52'),
    ],
  },
  'black-pepper': {
    tint: '#5C9A86',
    parts: [
      drawStems('M16 36Q34 24 52 31T82 24', BROWN, 1.5),
      drawShapes(HEART_LEAF, DARK_GREEN, '26 32 3.1 184, 56 31 2.3 -8'),
      drawShapes(HEART_LEAF, GREEN, '68 33 2.9 142, 38 28 -1.9 -30'),
      drawShapes(BERRY_SPIKE, LIGHT_GREEN, '43 29 5 176'),
      drawShapes(BERRY_SPIKE, '#C8553A', '55 32 -3.4 182'),
      drawShapes(MOUND, '#3A302C', '64 78 2'),
      drawShapes(
        BERRY,
        '#54463F',
        '55 76 .55, 61 76 .55, 67 76 .55, 73 76 .55, 58 72 .55, 64 71 .6, 70 72 .55',
      ),
      drawShapes(BOWL, TAN, '64 89 3'),
    ],
  },
  hing: {
    tint: '#D09A52',
    parts: [
      drawShapes(FROND, DARK_GREEN, '46 70 -3.2 -48, 54 70 3.2 48'),
      drawStems(
        'M50 70Q49 50 50 23M50 54Q34 50 29 35M50 50Q66 46 71 33',
        LIGHT_GREEN,
        1.7,
      ),
      drawShapes(GLOBE_STALKS, LIGHT_GREEN, '50 23 1.3, 29 35 1, 71 33 1'),
      drawShapes(GLOBE_FLORETS, '#D4B32E', '50 23 1.3, 29 35 1, 71 33 1'),
      drawShapes(NUGGET, '#A95A2A', '50 71 2.4 24'),
      drawShapes(NUGGET, '#D18A38', '35 81 1.7 -64, 65 81 1.7 70'),
      drawShapes(NUGGET, '#E8B25C', '50 86 1.1 100'),
    ],
  },
  cumin: {
    tint: '#C0788A',
    parts: [
      drawShapes(FROND, GREEN, '37 76 -2.3 -40, 38 68 2.2 40'),
      drawStems(
        'M36 88Q36 56 44 29M38 58Q32 50 27 43M39 54Q54 48 63 38',
        GREEN,
        0.9,
      ),
      drawShapes(
        UMBEL_STALKS,
        GREEN,
        '44 30 1.9 10, 27 43 1.5 -28, 63 38 1.7 42',
      ),
      drawShapes(
        UMBEL_FLORETS,
        '#D9829F',
        '44 30 1.9 10, 27 43 1.5 -28, 63 38 1.7 42',
      ),
      drawShapes(SEED, '#B58650', '48 87 2.9 26, 62 88 2.3 66'),
      drawShapes(SEED, BROWN, '58 83 3.3 38'),
    ],
  },
  coriander: {
    tint: '#58A878',
    parts: [
      drawStems(
        'M46 88Q46 60 50 34M46 86Q42 64 31 52M46 86Q54 62 68 52',
        LIGHT_GREEN,
      ),
      drawShapes(LOBED_LEAF, DARK_GREEN, '31 53 2.1 -42'),
      drawShapes(LOBED_LEAF, LIGHT_GREEN, '68 52 2.1 46'),
      drawShapes(LOBED_LEAF, GREEN, '50 34 2.4 4'),
      drawShapes(
        RIBBED_FRUIT,
        '#C9A262',
        '61 83 .95 20, 72 78 1 -30, 63 73 .8 60, 33 80 .85',
      ),
    ],
  },
  cardamom: {
    tint: '#3E9A94',
    parts: [
      drawShapes(REED, DARK_GREEN, '30 86 5.2 -4'),
      drawStems(
        'M30 86Q40 44 68 30M48 47Q52 46 53 52M61 34Q70 36 71 46',
        LIGHT_GREEN,
      ),
      drawShapes(POD, '#9BBA62', '71 45 2.9 166, 67 31 1.8 58'),
      drawShapes(POD, '#B9CF7A', '53 51 3.3 174'),
      drawShapes(NUGGET, '#7A5C4A', '67 83 .5 30, 74 79 .45 80, 62 88 .42 -40'),
    ],
  },
};
