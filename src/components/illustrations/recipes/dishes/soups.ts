import type { Dish } from '../drawDish';

export const SOUPS: Record<string, Dish> = {
  'pepper-rasam': {
    backdrop: 'sage',
    vessel: ['kadai', 'brass'],
    foodColor: '#CC4E22',
    toppings: [
      ['chunk', 'scatter', 6, '#E5683A'],
      ['lentil', 'cover', 20, '#EE9540'],
      ['roundSeed', 'cover', 34],
      ['curryLeaf', 'rosette', 3],
    ],
    sideProps: ['curryLeaves', 'tomato'],
  },
  'pumpkin-coconut-soup': {
    backdrop: 'mint',
    vessel: ['bowl', 'teal'],
    foodColor: '#F29127',
    toppings: [
      ['swirl', 'centre'],
      ['longSeed', 'crescent', 14, '#6C7F30'],
    ],
    sideProps: ['dill', 'coconut'],
  },
  'barley-vegetable-soup': {
    backdrop: 'peach',
    vessel: ['bowl', 'indigo'],
    foodColor: '#D8AB58',
    toppings: [
      ['barley', 'cover', 62],
      ['dice', 'scatter', 13],
      ['dice', 'cover', 10, '#A9C96A'],
      ['greens', 'scatter', 6],
    ],
    sideProps: ['carrot', 'grain'],
  },
  'simple-mung-soup': {
    backdrop: 'sky',
    vessel: ['bowl', 'clay'],
    foodColor: '#F3C94E',
    toppings: [
      ['lentil', 'cover', 50, '#FCE9A4'],
      ['ghee', 'centre', 1, '#E8981A'],
      ['grain', 'scatter', 16, '#9A6A2C'],
      ['coriander', 'rosette', 2],
    ],
    sideProps: ['coriander', 'mung'],
  },
  'courgette-fennel-soup': {
    backdrop: 'peach',
    vessel: ['bowl', 'ivory'],
    foodColor: '#B3CB6E',
    toppings: [
      ['swirl', 'centre', 1, '#DCE9AE'],
      ['choppedHerb', 'crescent', 12],
      ['dill', 'rosette', 3],
    ],
    sideProps: ['dill', 'cucumber'],
  },
  'rice-kanji': {
    backdrop: 'sage',
    vessel: ['bowl', 'slate'],
    foodColor: '#EFE7D3',
    toppings: [
      ['rice', 'cover', 76],
      ['ghee', 'centre', 1, '#F6D169'],
      ['pomegranate', 'crescent', 13],
    ],
    sideProps: ['ginger', 'pomegranate'],
  },
  'carrot-ginger-soup': {
    backdrop: 'sky',
    vessel: ['bowl', 'porcelain'],
    foodColor: '#EE7420',
    toppings: [
      ['swirl', 'centre', 1, '#F9A352'],
      ['groundSpice', 'crescent', 20, '#3A2620'],
      ['ginger', 'heap', 4, '#FCE9AC'],
    ],
    sideProps: ['carrot', 'pepper'],
  },
  'horse-gram-soup': {
    backdrop: 'sage',
    vessel: ['bowl', 'ivory'],
    foodColor: '#A55C26',
    toppings: [
      ['bean', 'cover', 46, '#743718'],
      ['ghee', 'centre', 1, '#DE9230'],
      ['almond', 'crescent', 4, '#DDAA5E'],
      ['coriander', 'rosette', 3, '#56A852'],
    ],
    sideProps: ['coriander', 'pepper'],
  },
  'asparagus-almond-soup': {
    backdrop: 'lilac',
    vessel: ['bowl', 'ivory'],
    foodColor: '#9FC260',
    toppings: [
      ['swirl', 'centre', 1, '#C8DE94'],
      ['asparagus', 'fan', 3],
      ['groundSpice', 'crescent', 22, '#FFF6DD'],
    ],
    sideProps: ['asparagus', 'almonds'],
  },
};
