export const LOTUS_VIEW_BOX = '0 0 100 100';
export const LOTUS_COLOR = '#F5D08A';

/** In drawing order, centred in LOTUS_VIEW_BOX. */
export const LOTUS_PETALS = [
  { path: 'M50 81C30 89 9 82 3 63C20 55 41 62 50 81Z', opacity: 0.55 },
  { path: 'M50 81C70 89 91 82 97 63C80 55 59 62 50 81Z', opacity: 0.55 },
  { path: 'M50 81C26 76 14 55 21 32C43 38 56 58 50 81Z', opacity: 0.78 },
  { path: 'M50 81C74 76 86 55 79 32C57 38 44 58 50 81Z', opacity: 0.78 },
  { path: 'M50 82C28 63 28 34 50 14C72 34 72 63 50 82Z', opacity: 1 },
] as const;
