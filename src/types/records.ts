import type { InferOutput } from 'valibot';
import type {
  breathSettingsSchema,
  techniqueProgressListSchema,
} from '../store/persistence/schemas/breath';
import type { checkinSchema } from '../store/persistence/schemas/checkin';
import type {
  journalEntrySchema,
  ritualDaySchema,
} from '../store/persistence/schemas/journal';
import type { profileSchema } from '../store/persistence/schemas/profile';
import type { sessionSchema } from '../store/persistence/schemas/session';
import type { shoppingTickListSchema } from '../store/persistence/schemas/shopping';
import type { timerSettingsSchema } from '../store/persistence/schemas/timer';
import type {
  downloadListSchema,
  episodePositionsSchema,
} from '../store/persistence/schemas/tracks';
import type { Dosha } from './ayurveda';

export type Profile = InferOutput<typeof profileSchema>;
export type RitualDay = InferOutput<typeof ritualDaySchema>;
export type JournalEntry = InferOutput<typeof journalEntrySchema>;
export type Session = InferOutput<typeof sessionSchema>;
export type VikritiCheckin = InferOutput<typeof checkinSchema>;
export type TechniqueProgress = InferOutput<
  typeof techniqueProgressListSchema
>[number];
export type BreathSettings = InferOutput<typeof breathSettingsSchema>;
export type TimerSettings = InferOutput<typeof timerSettingsSchema>;
export type Download = InferOutput<typeof downloadListSchema>[number];
export type EpisodePositions = InferOutput<typeof episodePositionsSchema>;
export type ShoppingTick = InferOutput<typeof shoppingTickListSchema>[number];

export interface QuizAnswer {
  questionId: string;
  dosha: Dosha;
  takenAt: string;
}

/** Progress of a collection that loads when a screen first needs it. */
export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'failed';
