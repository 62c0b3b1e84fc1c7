export const spacing = {
  screen: 20,
  screenCompact: 16,
  card: 14,
  cardGap: 10,
  sectionGap: 18,
} as const;

export const radii = {
  iconTile: 12,
  button: 14,
  card: 16,
  largeCard: 20,
  hero: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 56,
  /** Windows narrower than this use `spacing.screenCompact`. */
  compactWidth: 360,
  compactHeight: 700,
  maxContentWidth: 600,
} as const;
