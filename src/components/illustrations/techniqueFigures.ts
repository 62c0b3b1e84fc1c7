import type { PetalShape } from './PetalRing';

interface TechniqueFigure {
  color: string;
  shape: PetalShape;
  petalCount: number;
  /** Petal width as a fraction of petal length. */
  widthRatio: number;
  centerPath?: string;
}

export const DEFAULT_FIGURE: TechniqueFigure = {
  color: '#17745C',
  shape: 'pointed',
  petalCount: 8,
  widthRatio: 0.5,
};

export const TECHNIQUE_FIGURES: Record<string, TechniqueFigure> = {
  'nadi-shodhana': DEFAULT_FIGURE,
  sheetali: {
    color: '#3F78B8',
    shape: 'round',
    petalCount: 7,
    widthRatio: 0.36,
  },
  bhramari: {
    color: '#7B57AB',
    shape: 'round',
    petalCount: 5,
    widthRatio: 0.74,
  },
  kapalabhati: {
    color: '#DB8214',
    shape: 'pointed',
    petalCount: 16,
    widthRatio: 0.2,
  },
  dirga: { color: '#5C8A32', shape: 'oval', petalCount: 4, widthRatio: 0.95 },
  bhastrika: {
    color: '#CF5636',
    shape: 'flame',
    petalCount: 10,
    widthRatio: 0.46,
  },
  ujjayi: { color: '#12808F', shape: 'curl', petalCount: 8, widthRatio: 0.55 },
  sheetkari: {
    color: '#4A8FCB',
    shape: 'crystal',
    petalCount: 6,
    widthRatio: 0.38,
  },
  'surya-bhedana': {
    color: '#DE6A1E',
    shape: 'ray',
    petalCount: 12,
    widthRatio: 0.4,
    centerPath: 'M0 -11A11 11 0 0 0 0 11A11 11 0 0 0 0 -11Z',
  },
  'chandra-bhedana': {
    color: '#4F58AD',
    shape: 'round',
    petalCount: 12,
    widthRatio: 0.44,
    centerPath: 'M1 -11A11 11 0 1 0 10.4 3.6A8.8 8.8 0 0 1 1 -11Z',
  },
};
