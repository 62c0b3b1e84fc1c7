/** Order is significant: it breaks ties in the quiz and the check-in. */
export const DOSHAS = ['vata', 'pitta', 'kapha'] as const;
export type Dosha = (typeof DOSHAS)[number];
export type DoshaScores = Record<Dosha, number>;

/** In calendar order, from 15 January in the northern hemisphere. */
export const SEASONS = [
  'shishira',
  'vasanta',
  'grishma',
  'varsha',
  'sharat',
  'hemanta',
] as const;
export type Season = (typeof SEASONS)[number];

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export const TIMES_OF_DAY = ['morning', 'midday', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** In order of increasing moon age. */
export const MOON_PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];

export const EFFECTS = ['calming', 'restorative'] as const;
export type Effect = (typeof EFFECTS)[number];

export const TASTES = [
  'sweet',
  'sour',
  'salty',
  'pungent',
  'bitter',
  'astringent',
] as const;
export type Taste = (typeof TASTES)[number];

export const CONSTITUTION_IDS = [
  'vata',
  'pitta',
  'kapha',
  'vataPitta',
  'vataKapha',
  'pittaKapha',
  'even',
] as const;
export type ConstitutionId = (typeof CONSTITUTION_IDS)[number];

/** A calendar date in the device's time zone, as 'YYYY-MM-DD'. */
export type LocalDate = string;
