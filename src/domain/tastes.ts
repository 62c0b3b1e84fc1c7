import type { Dosha, Taste } from '../types/ayurveda';

/** Ashtanga Hridaya 1.14-16. The other three tastes raise the dosha. */
export const CALMING_TASTES: Record<Dosha, readonly Taste[]> = {
  vata: ['sweet', 'sour', 'salty'],
  pitta: ['sweet', 'bitter', 'astringent'],
  kapha: ['pungent', 'bitter', 'astringent'],
};
