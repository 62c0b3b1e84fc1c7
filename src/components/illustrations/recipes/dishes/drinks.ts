import type { Dish } from '../drawDish';

export const DRINKS: Record<string, Dish> = {
  'cumin-coriander-fennel-tea': {
    backdrop: 'butter',
    vessel: ['cup', 'teal'],
    foodColor: '#E8B440',
    toppings: [
      ['grain', 'crescent', 12, '#FCE7A8'],
      ['dill', 'rosette', 1],
    ],
    sideProps: ['dill', 'cumin'],
  },
  'rose-lassi': {
    backdrop: 'rose',
    vessel: ['glass', 'brass'],
    foodColor: '#F7BFCD',
    toppings: [['petal', 'scatter', 5]],
    sideProps: ['petals', 'cardamom'],
  },
  'tulsi-ginger-tea': {
    backdrop: 'sage',
    vessel: ['cup', 'clay'],
    foodColor: '#CE8A34',
    toppings: [
      ['ginger', 'crescent', 4, '#F8E09A'],
      ['mint', 'rosette', 2, '#3C7F45'],
    ],
    sideProps: ['ginger', 'tulsi'],
  },
  'saffron-almond-milk': {
    backdrop: 'lilac',
    vessel: ['tumbler', 'brass'],
    foodColor: '#FAE3A2',
    toppings: [
      ['almond', 'heap', 2],
      ['saffron', 'scatter', 7],
    ],
    sideProps: ['cardamom', 'almonds'],
  },
  'coriander-seed-cooler': {
    backdrop: 'mint',
    vessel: ['glass', 'teal'],
    foodColor: '#E3DC94',
    toppings: [
      ['grain', 'scatter', 10, '#AD8445'],
      ['mint', 'rosette', 3],
    ],
    sideProps: ['mint', 'grain'],
  },
  'spiced-takra': {
    backdrop: 'sky',
    vessel: ['tumbler', 'clay'],
    foodColor: '#FBF6E6',
    toppings: [
      ['groundSpice', 'scatter', 22],
      ['longSeed', 'heap', 5],
    ],
    sideProps: ['ginger', 'cumin'],
  },
  'golden-milk': {
    backdrop: 'sky',
    vessel: ['cup', 'indigo'],
    foodColor: '#F6C23E',
    toppings: [
      ['groundSpice', 'heap', 20],
      ['grain', 'crescent', 14, '#FDE7A0'],
    ],
    sideProps: ['ginger', 'turmeric'],
  },
  'barley-sattu-cooler': {
    backdrop: 'sky',
    vessel: ['glass', 'indigo'],
    foodColor: '#E2C493',
    toppings: [['groundSpice', 'scatter', 20]],
    sideProps: ['wheat', 'cardamom'],
  },
};
