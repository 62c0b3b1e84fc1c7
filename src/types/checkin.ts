import { DOSHAS } from './ayurveda';

/** Order is significant: a stored check-in has one answer per domain, by index. */
export const CHECKIN_DOMAINS = [
  'appetite',
  'digestion',
  'stool',
  'sleep',
  'energy',
  'temperature',
  'skin',
  'mind',
] as const;
export type CheckinDomain = (typeof CHECKIN_DOMAINS)[number];

/** The dosha of a reported symptom, or 'baseline' for "As usual for me". */
export const CHECKIN_ANSWERS = [...DOSHAS, 'baseline'] as const;
export type CheckinAnswer = (typeof CHECKIN_ANSWERS)[number];

export const SUGGESTION_KINDS = ['food', 'breath', 'routine'] as const;
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];
