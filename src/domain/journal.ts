import type { LocalDate } from '../types/ayurveda';
import { getCyclicItem } from './cyclicItem';
import { getDayNumber } from './localDate';

export const JOURNAL_ENTRY_TYPES = [
  'gratitude',
  'intention',
  'reflection',
  'sessionNote',
] as const;
export type JournalEntryType = (typeof JOURNAL_ENTRY_TYPES)[number];

const MAX_INTENTION_LENGTH = 200;
const MAX_BODY_LENGTH = 5000;

export function isRitualType(
  type: JournalEntryType,
): type is 'intention' | 'reflection' {
  return type === 'intention' || type === 'reflection';
}

export function getMaxBodyLength(type: JournalEntryType): number {
  return type === 'intention' ? MAX_INTENTION_LENGTH : MAX_BODY_LENGTH;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function findBodyError(
  type: JournalEntryType,
  body: string,
): 'empty' | 'tooLong' | null {
  if (body.trim() === '') {
    return 'empty';
  }
  const maxLength = getMaxBodyLength(type);
  // A string never has more code points than UTF-16 units, so most skip the count.
  return body.length > maxLength && countCodePoints(body) > maxLength
    ? 'tooLong'
    : null;
}

export function getReflectionPrompt(
  prompts: readonly string[],
  ritualDate: LocalDate,
): string {
  return getCyclicItem(prompts, getDayNumber(ritualDate));
}
