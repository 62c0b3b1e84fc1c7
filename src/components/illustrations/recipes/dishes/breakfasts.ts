import type { Dish } from '../drawDish';

export const BREAKFASTS: Record<string, Dish> = {
  'cardamom-stewed-apples': {
    backdrop: 'rose',
    vessel: ['bowl', 'celadon'],
    foodColor: '#CE8733',
    toppings: [
      ['stewedWedge', 'ring', 7, '#E8B052'],
      ['stewedWedge', 'scatter', 9],
      ['driedFruit', 'scatter', 7],
      ['cinnamon', 'centre'],
    ],
    sideProps: ['cinnamon', 'apple'],
  },
  'mung-dal-chilla': {
    backdrop: 'sage',
    vessel: ['plate', 'slate'],
    foodColor: null,
    toppings: [
      ['foldedPancake', 'back'],
      ['foldedPancake', 'front'],
      ['choppedHerb', 'scatter', 22],
      ['coriander', 'edge'],
    ],
    sideProps: ['coriander', 'mung'],
  },
  'poha-with-peas': {
    backdrop: 'lilac',
    vessel: ['plate', 'porcelain'],
    foodColor: '#E8BB35',
    toppings: [
      ['flake', 'cover', 90, '#F8D95A'],
      ['flake', 'scatter', 44, '#FDEC98'],
      ['pea', 'scatter', 14],
      ['citrusWedge', 'edge'],
    ],
    sideProps: ['peaPod', 'lime'],
  },
  'date-almond-porridge': {
    backdrop: 'butter',
    vessel: ['bowl', 'indigo'],
    foodColor: '#E0C392',
    toppings: [
      ['flake', 'cover', 70, '#F1DEB8'],
      ['driedFruit', 'crescent', 10],
      ['almond', 'fan', 5],
      ['groundSpice', 'heap', 14],
    ],
    sideProps: ['dates', 'almonds'],
  },
  'methi-thepla': {
    backdrop: 'rose',
    vessel: ['plate', 'teal'],
    foodColor: null,
    toppings: [
      ['flatbread', 'back', 1, '#D9A43C'],
      ['flatbread', 'front', 1, '#E5B548'],
      ['choppedHerb', 'scatter', 40],
    ],
    sideProps: ['mint', 'turmeric'],
  },
  'millet-upma': {
    backdrop: 'butter',
    vessel: ['bowl', 'teal'],
    foodColor: '#DDB65A',
    toppings: [
      ['grain', 'cover', 200, '#FAE7A6'],
      ['dice', 'scatter', 12],
      ['pea', 'cover', 13],
      ['roundSeed', 'scatter', 22],
    ],
    sideProps: ['carrot', 'pepper'],
  },
  'toasted-barley-porridge': {
    backdrop: 'lilac',
    vessel: ['bowl', 'celadon'],
    foodColor: '#D8B98A',
    toppings: [
      ['flake', 'cover', 76, '#F0DCB6'],
      ['fruitSlice', 'fan', 5, '#FAF5CB'],
      ['pistachio', 'crescent', 11, '#557A38'],
    ],
    sideProps: ['cardamom', 'pear'],
  },
  'steamed-mung-dhokla': {
    backdrop: 'rose',
    vessel: ['leafPlate', 'ivory'],
    foodColor: null,
    toppings: [
      ['dhokla', 'ring', 4],
      ['coconut', 'scatter', 26],
      ['choppedHerb', 'scatter', 14],
      ['coriander', 'rosette', 2],
    ],
    sideProps: ['coriander', 'lime'],
  },
  'semolina-upma': {
    backdrop: 'sage',
    vessel: ['plate', 'clay'],
    foodColor: '#EBD6A4',
    toppings: [
      ['grain', 'cover', 190, '#FDF3D6'],
      ['greenBean', 'scatter', 10],
      ['curryLeaf', 'rosette', 3],
    ],
    sideProps: ['curryLeaves', 'grain'],
  },
};
