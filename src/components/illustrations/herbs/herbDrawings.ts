import {
  BROWN,
  DARK_GREEN,
  GREEN,
  LIGHT_GREEN,
  TAN,
  YELLOW,
  drawShapes,
  drawStems,
  type HerbDrawing,
} from './plantParts';
import {
  BERRY,
  DOT,
  FAN_LEAF,
  FEATHER_LEAF,
  FLESHY_SPRIG,
  FLOWER,
  FLOWER_SPIKE,
  HUSK,
  NEEDLE_SPRAY,
  OVATE_LEAF,
  PINNATE_LEAF,
  POD,
  RIBBED_FRUIT,
  SLICE,
  STICK,
  TAPROOT,
  TOOTHED_LEAF,
  TUBER,
} from './plantShapes';

export const HERB_DRAWINGS: Record<string, HerbDrawing> = {
  ashwagandha: {
    tint: '#C9774A',
    parts: [
      drawStems(
        'M40 68Q36 44 46 24M40 49Q54 33 73 41M54 40Q57 43 57 48',
        GREEN,
      ),
      drawShapes(OVATE_LEAF, DARK_GREEN, '39 60 -2.7 -66, 43 33 2.9 56'),
      drawShapes(OVATE_LEAF, GREEN, '40 44 -2.9 -42'),
      drawShapes(OVATE_LEAF, LIGHT_GREEN, '45 27 1.9 8'),
      drawStems(
        'M52 79Q50 86 55 91M58 77Q66 73 73 76M44 77Q40 82 42 88',
        '#C39560',
        0.8,
      ),
      drawShapes(TAPROOT, '#C39560', '40 68 -2.5 222'),
      drawShapes(TAPROOT, TAN, '37 68 -4.4 118'),
      drawShapes(HUSK, '#E2B85E', '57 47 1.7 182, 73 40 1.6 160'),
      drawShapes(BERRY, '#D2452F', '56.8 54 .8, 75.3 46.3 .75'),
    ],
  },
  brahmi: {
    tint: '#4A93B5',
    parts: [
      drawShapes(FLESHY_SPRIG, DARK_GREEN, '40 81 -4.8 -22, 62 80 4.4 20'),
      drawShapes(FLESHY_SPRIG, LIGHT_GREEN, '50 81 6.8 -8'),
      drawStems('M18 78Q32 83 50 81T82 82', LIGHT_GREEN, 1.5),
      drawStems('M49 57Q62 48 70 31M48 45Q36 38 30 26', GREEN, 0.7),
      drawStems('M40 82L37 89M40 82L42 90M61 81L59 90M61 81L65 88', TAN, 0.6),
      drawShapes(FLOWER, '#B7A3E8', '70 30 2, 30 25 1.7 30'),
      drawShapes(FLOWER, '#F3EDFF', '70 30 1.2, 30 25 1 30'),
      drawShapes(DOT, YELLOW, '70 30 .36, 30 25 .3'),
    ],
  },
  'gotu-kola': {
    tint: '#4BA58C',
    parts: [
      drawStems(
        'M46 80Q42 56 50 31M46 80Q38 62 27 54M46 80Q56 62 73 53M72 82Q69 78 68 73',
        LIGHT_GREEN,
      ),
      drawStems('M18 80Q30 73 46 80Q60 87 72 82Q78 79 83 80', '#C4776B'),
      drawStems(
        'M46 81L42 89M46 81L47 91M46 81L51 88M72 82L71 88M72 82L75 87',
        TAN,
        0.6,
      ),
      drawShapes(FAN_LEAF, GREEN, '50 30 3.7 8'),
      drawShapes(FAN_LEAF, DARK_GREEN, '26 54 2.7 -42'),
      drawShapes(FAN_LEAF, LIGHT_GREEN, '74 53 2.6 48, 67 73 1.2 -10'),
    ],
  },
  triphala: {
    tint: '#B98A45',
    parts: [
      drawShapes(OVATE_LEAF, DARK_GREEN, '47 54 -4 -48'),
      drawShapes(OVATE_LEAF, GREEN, '53 54 4 46'),
      drawStems('M50 28Q49 20 53 15', BROWN),
      drawShapes(RIBBED_FRUIT, '#B3C95C', '50 40 3.1 6'),
      drawShapes(POD, '#C48F38', '44 56 3.8 222'),
      drawStems('M72 59L76 53', BROWN, 1.6),
      drawShapes(BERRY, '#9A6A4E', '65 69 2.8'),
    ],
  },
  tulsi: {
    tint: '#9468B0',
    parts: [
      drawStems(
        'M50 90Q48 64 50 38M49 69Q38 58 33 45M49 69Q62 58 67 45',
        '#8A5A80',
      ),
      drawShapes(
        FLOWER_SPIKE,
        '#9C62AC',
        '50 40 3.1 -6, 33 46 -2.6 -14, 67 46 2.6 14',
      ),
      drawShapes(TOOTHED_LEAF, DARK_GREEN, '49 79 -2.9 -84, 49 79 2.9 84'),
      drawShapes(TOOTHED_LEAF, GREEN, '40 59 -2.3 -78, 60 58 2.3 78'),
      drawShapes(TOOTHED_LEAF, LIGHT_GREEN, '49 52 -1.7 -36, 50 52 1.7 36'),
    ],
  },
  shatavari: {
    tint: '#C76F86',
    parts: [
      drawStems('M40 58Q34 42 42 30M38 48Q46 40 54 40', GREEN),
      drawShapes(NEEDLE_SPRAY, DARK_GREEN, '38 48 -2.9 -40, 52 40 3.3 86'),
      drawShapes(NEEDLE_SPRAY, GREEN, '39 37 3.9 34, 39 37 -2.5 -4'),
      drawShapes(
        TUBER,
        '#C39560',
        '40 56 -2.7 212, 40 56 4 120, 40 56 3.6 166',
      ),
      drawShapes(TUBER, '#E6C896', '40 56 3.3 188, 40 56 4.2 142'),
      drawShapes(
        BERRY,
        '#CC4440',
        '63 43 .46, 67 46 .38, 28 40 .42, 52 24 .42, 55 27 .34',
      ),
    ],
  },
  amalaki: {
    tint: '#9DB046',
    parts: [
      drawShapes(
        FEATHER_LEAF,
        DARK_GREEN,
        '30 39 -3 -6, 52 34 -3.8 122, 30 39 3.4 196',
      ),
      drawShapes(
        FEATHER_LEAF,
        GREEN,
        '42 36 2.8 10, 60 31 2.9 82, 56 32 2.5 32',
      ),
      drawStems('M14 45Q40 35 68 29', BROWN, 2),
      drawStems('M42 37Q39 46 40 56M53 33Q62 44 65 58', BROWN, 0.9),
      drawShapes(RIBBED_FRUIT, '#9DBB4E', '66 67 2.4 -12'),
      drawShapes(RIBBED_FRUIT, '#BDD062', '41 69 3 4'),
    ],
  },
  licorice: {
    tint: '#7C78C4',
    parts: [
      drawShapes(PINNATE_LEAF, DARK_GREEN, '48 66 -4.6 -34'),
      drawShapes(PINNATE_LEAF, GREEN, '50 66 4.6 36'),
      drawStems('M49 68L49 42', GREEN),
      drawShapes(FLOWER_SPIKE, '#9683D2', '49 46 3.6 -6'),
      drawShapes(STICK, '#8C5F40', '23 74 5.4 78, 33 88 4.4 76'),
      drawShapes(STICK, '#AC7C50', '24 82 6 77'),
      drawShapes(SLICE, '#F0D06C', '23 74 .82, 24 82 .92, 33 88 .68'),
      drawStems('M50 64Q55 74 54 86M53 63Q58 73 57 85', '#EBD7AE', 1),
    ],
  },
};
