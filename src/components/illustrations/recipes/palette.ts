export type BackdropColors = { background: string; cloth: string };

export const BACKDROPS = {
  peach: {
    light: { background: '#FBE6CF', cloth: '#F2C69F' },
    dark: { background: '#382A1F', cloth: '#503A28' },
  },
  rose: {
    light: { background: '#FAE1DE', cloth: '#EFBDB9' },
    dark: { background: '#38242A', cloth: '#51323A' },
  },
  butter: {
    light: { background: '#FAF0CB', cloth: '#EDD88F' },
    dark: { background: '#322F1B', cloth: '#494425' },
  },
  sage: {
    light: { background: '#E4EED7', cloth: '#C1D5AA' },
    dark: { background: '#222F21', cloth: '#324530' },
  },
  mint: {
    light: { background: '#D9EEE6', cloth: '#ABD5C6' },
    dark: { background: '#17322D', cloth: '#224840' },
  },
  sky: {
    light: { background: '#DFEAF5', cloth: '#B5CDE6' },
    dark: { background: '#1C2B3A', cloth: '#293E54' },
  },
  lilac: {
    light: { background: '#EBE4F3', cloth: '#CFC1E3' },
    dark: { background: '#2A2639', cloth: '#3D3653' },
  },
} satisfies Record<string, { light: BackdropColors; dark: BackdropColors }>;

export type Glaze = { rim: string; well: string; pattern: string };

export const GLAZES = {
  ivory: { rim: '#FFFDF7', well: '#EFE7D6', pattern: '#D2B27A' },
  porcelain: { rim: '#FCFDFF', well: '#E6EBF1', pattern: '#4A7DB5' },
  teal: { rim: '#25897A', well: '#16675B', pattern: '#BCE6D8' },
  indigo: { rim: '#4468A3', well: '#2F4C7F', pattern: '#D3E1F5' },
  celadon: { rim: '#A3CBB8', well: '#7FAF9A', pattern: '#F1FAF4' },
  clay: { rim: '#CD7549', well: '#A85531', pattern: '#F8DDBE' },
  brass: { rim: '#DDB04F', well: '#B5852C', pattern: '#FBE9AE' },
  slate: { rim: '#5A6669', well: '#3E484C', pattern: '#A9B6B6' },
} satisfies Record<string, Glaze>;
