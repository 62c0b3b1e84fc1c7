import type { Dish } from '../drawDish';

export const SWEETS: Record<string, Dish> = {
  'rice-kheer': {
    backdrop: 'rose',
    vessel: ['bowl', 'brass'],
    foodColor: '#F8E9C2',
    toppings: [
      ['rice', 'cover', 54],
      ['pistachio', 'crescent', 13],
      ['saffron', 'scatter', 9],
    ],
    sideProps: ['cardamom', 'saffron'],
  },
  'sesame-jaggery-ladoo': {
    backdrop: 'peach',
    vessel: ['plate', 'teal'],
    foodColor: null,
    toppings: [
      ['ball', 'ring', 6],
      ['ball', 'centre'],
    ],
    sideProps: ['cardamom', 'grain'],
  },
  'carrot-halwa': {
    backdrop: 'sky',
    vessel: ['plate', 'brass'],
    foodColor: '#D4561B',
    toppings: [
      ['rice', 'cover', 150, '#EC7626'],
      ['rice', 'scatter', 60, '#F9993F'],
      ['almond', 'ring', 6],
      ['almond', 'heap', 3],
    ],
    sideProps: ['carrot', 'cardamom'],
  },
  'date-coconut-bites': {
    backdrop: 'mint',
    vessel: ['plate', 'ivory'],
    foodColor: null,
    toppings: [
      ['ball', 'ring', 6, '#70391F'],
      ['ball', 'centre', 1, '#7D4224'],
    ],
    sideProps: ['dates', 'coconut'],
  },
};
