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
    foodColor: '#C4B84E',
    toppings: [
      ['chunk', 'scatter', 17, '#CFE08E'],
      ['longSeed', 'cover', 26],
      ['groundSpice', 'scatter', 16],
    ],
    sideProps: ['coriander', 'cumin'],
  },
  'cabbage-pea-sabzi': {
    backdrop: 'rose',
    vessel: ['plate', 'slate'],
    foodColor: '#BDB948',
    toppings: [
      ['shred', 'cover', 70, '#D2DC78'],
      ['shred', 'scatter', 46],
      ['pea', 'scatter', 16],
    ],
    sideProps: ['peaPod', 'turmeric'],
  },
  'soft-chapati': {
    backdrop: 'mint',
    vessel: ['plate', 'clay'],
    foodColor: null,
    toppings: [
      ['flatbread', 'back', 1, '#DDB06C'],
      ['flatbread', 'front', 1, '#EBC88C'],
    ],
    sideProps: ['wheat', 'grain'],
  },
  'amla-coriander-chutney': {
    backdrop: 'butter',
    vessel: ['bowl', 'ivory'],
    foodColor: '#5E9E3C',
    toppings: [
      ['grain', 'cover', 70, '#8CC158'],
      ['choppedHerb', 'cover', 50, '#3B7A2F'],
      ['coriander', 'rosette', 2, '#24632F'],
    ],
    sideProps: ['coriander', 'amla'],
  },
  'crisp-bitter-gourd': {
    backdrop: 'butter',
    vessel: ['plate', 'porcelain'],
    foodColor: null,
    toppings: [
      ['karelaRing', 'ring', 9],
      ['karelaRing', 'heap', 3, '#66832C'],
      ['longSeed', 'cover', 26],
    ],
    sideProps: ['dill', 'fennel'],
  },
  'roasted-makhana': {
    backdrop: 'peach',
    vessel: ['bowl', 'indigo'],
    foodColor: '#C9AE7E',
    toppings: [
      ['makhana', 'ring', 12],
      ['makhana', 'scatter', 15],
    ],
    sideProps: ['coriander', 'grain'],
  },
};
