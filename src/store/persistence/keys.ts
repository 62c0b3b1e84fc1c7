import type { LocalDate } from '../../types/ayurveda';
import type {
  JournalEntry,
  Session,
  VikritiCheckin,
} from '../../types/records';

/** Records of bounded size. */
export const FIXED_KEYS = {
  schemaVersion: 'schemaVersion',
  profile: 'profile',
  quizAnswers: 'quizAnswers',
  techniqueProgress: 'techniqueProgress',
  breathSettings: 'breathSettings',
  timerSettings: 'timerSettings',
  unfinishedTimerSession: 'unfinishedTimerSession',
  downloads: 'downloads',
  episodePositions: 'episodePositions',
  /** Lets a list show its first rows before every key is listed, which slows as records grow. */
  recentKeys: 'recentKeys',
  shoppingTicks: 'shoppingTicks',
  /** Holds every draft, so that launch lists no keys and a save clears its draft in the same write. */
  draft: 'draft:journal',
} as const;

/** Growing collections: one key per record, in date order. */
export const KEY_PREFIXES = {
  ritual: 'ritual:',
  journal: 'journal:',
  session: 'session:',
  checkin: 'checkin:',
  invalid: 'invalid:',
} as const;

export function getRitualKey(date: LocalDate): string {
  return `${KEY_PREFIXES.ritual}${date}`;
}

export function getJournalKey({ createdAt, id }: JournalEntry): string {
  return `${KEY_PREFIXES.journal}${createdAt}:${id}`;
}

export function getSessionKey({ startedAt, id }: Session): string {
  return `${KEY_PREFIXES.session}${startedAt}:${id}`;
}

export function getCheckinKey({ takenAt, id }: VikritiCheckin): string {
  return `${KEY_PREFIXES.checkin}${takenAt}:${id}`;
}
