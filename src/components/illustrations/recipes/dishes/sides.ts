import type { Dish } from '../drawDish';

export const SIDES: Record<string, Dish> = {
  'green-bean-thoran': {
    backdrop: 'butter',
    vessel: ['plate', 'clay'],
    foodColor: '#35702F',
    toppings: [
      ['greenBean', 'cover', 44, '#478C38'],
      ['greenBean', 'scatter', 28, '#6DB44C'],
      ['coconut', 'scatter', 46],
      ['curryLeaf', 'rosette', 2, '#1F5A2D'],
    ],
    sideProps: ['curryLeaves', 'coconut'],
  },
  'beetroot-poriyal': {
    backdrop: 'butter',
    vessel: ['plate', 'ivory'],
    foodColor: '#5E1230',
    toppings: [
      ['cube', 'cover', 40, '#861A44'],
      ['cube', 'scatter', 24, '#B02A58'],
      ['coconut', 'heap', 22],
      ['curryLeaf', 'rosette', 2, '#3F8A42'],
    ],
    sideProps: ['curryLeaves', 'coconut'],
  },
  'roast-sweet-potatoes': {
    backdrop: 'sage',
    vessel: ['plate', 'ivory'],
    foodColor: null,
    toppings: [
      ['roastWedge', 'ring', 8],
      ['longSeed', 'scatter', 24, '#66792F'],
      ['citrusWedge', 'centre'],
    ],
    sideProps: ['dill', 'lime'],
  },
  'cucumber-kosambari': {
    backdrop: 'rose',
    vessel: ['bowl', 'clay'],
    foodColor: '#D8DC92',
    toppings: [
      ['lentil', 'cover', 90, '#F8D757'],
      ['cube', 'scatter', 26, '#A5D078'],
      ['coconut', 'scatter', 24],
      ['coriander', 'rosette', 2],
    ],
    sideProps: ['cucumber', 'lime'],
  },
  'bottle-gourd-sabzi': {
    backdrop: 'lilac',
    vessel: ['kadai', 'clay'],
    foodColor: '#C9B545',
    toppings: [
      ['chunk', 'scatter', 17, '#CFE08E'],
      ['longSeed', 'cover', 26],
      ['coriander', 'rosette', 2],
    ],
    sideProps: ['coriander', 'cumin'],
  },
  'cabbage-pea-sabzi': {
    backdrop: 'rose',
    vessel: ['plate', 'slate'],
    foodColor: '#C2BC48',
    toppings: [
      ['shred', 'scatter', 54, '#BAD46C'],
      ['shred', 'scatter', 40],
      ['pea', 'scatter', 16, '#4F9A34'],
    ],
    sideProps: ['peaPod', 'turmeric'],
  },
  'soft-chapati': {
    backdrop: 'mint',
    vessel: ['plate', 'indigo'],
    foodColor: null,
    toppings: [
      ['flatbread', 'back', 1, '#DDB06C'],
      ['flatbread', 'front', 1, '#EBC88C'],
    ],
    sideProps: ['wheat', 'grain'],
  },
  'amla-coriander-chutney': {
    backdrop: 'butter',
    vessel: ['bowl', 'clay'],
    foodColor: '#6BAA42',
    toppings: [
      ['swirl', 'centre', 1, '#94C862'],
      ['choppedHerb', 'cover', 50, '#4A8C35'],
      ['coriander', 'rosette', 3, '#24632F'],
    ],
    sideProps: ['coriander', 'amla'],
  },
  'crisp-bitter-gourd': {
    backdrop: 'butter',
    vessel: ['plate', 'porcelain'],
    foodColor: null,
    toppings: [
      ['karelaRing', 'ring', 10],
      ['karelaRing', 'ring', 3, '#6A8A2E'],
      ['karelaRing', 'centre'],
      ['longSeed', 'cover', 26],
    ],
    sideProps: ['coriander', 'fennel'],
  },
  'roasted-makhana': {
    backdrop: 'peach',
    vessel: ['plate', 'indigo'],
    foodColor: '#D2B57F',
    toppings: [
      ['makhana', 'cover', 30],
      ['makhana', 'scatter', 15],
      ['groundSpice', 'scatter', 30],
    ],
    sideProps: ['coriander', 'grain'],
  },
};
