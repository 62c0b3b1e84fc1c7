import * as v from 'valibot';
import type { JournalDraft } from '../../domain/journalDraft';
import type { LocalDate } from '../../types/ayurveda';
import type {
  BreathSettings,
  Download,
  EpisodePositions,
  Profile,
  Session,
  ShoppingTick,
  TechniqueProgress,
  TimerSettings,
  VikritiCheckin,
} from '../../types/records';
import { SCHEMA_VERSION, type Database } from './database';
import { readDrafts } from './drafts';
import { FIXED_KEYS } from './keys';
import { readRitual, type Ritual } from './ritual';
import {
  breathSettingsSchema,
  techniqueProgressListSchema,
} from './schemas/breath';
import { checkinSchema } from './schemas/checkin';
import { countSchema } from './schemas/common';
import { profileSchema } from './schemas/profile';
import { sessionSchema } from './schemas/session';
import { shoppingTickListSchema } from './schemas/shopping';
import { timerSettingsSchema } from './schemas/timer';
import { downloadListSchema, episodePositionsSchema } from './schemas/tracks';

/** A missing or invalid record is null. */
export interface LaunchRecords {
  /** False on a fresh install and after "Delete all my data". */
  hasStoredData: boolean;
  profile: Profile | null;
  ritual: Ritual;
  drafts: JournalDraft[];
  latestCheckin: VikritiCheckin | null;
  techniqueProgress: TechniqueProgress[] | null;
  breathSettings: BreathSettings | null;
  timerSettings: TimerSettings | null;
  unfinishedTimerSession: Session | null;
  downloads: Download[] | null;
  episodePositions: EpisodePositions | null;
  shoppingTicks: ShoppingTick[] | null;
}

/** Reads known keys only, so its cost does not grow with the number of records. */
export async function readLaunchRecords(
  database: Database,
  ritualDate: LocalDate,
): Promise<LaunchRecords | 'newerSchema'> {
  const { readRecord } = database;
  const [
    schemaVersion,
    profile,
    ritual,
    drafts,
    techniqueProgress,
    breathSettings,
    timerSettings,
    unfinishedTimerSession,
    downloads,
    episodePositions,
    shoppingTicks,
  ] = await Promise.all([
    readRecord(FIXED_KEYS.schemaVersion, countSchema),
    readRecord(FIXED_KEYS.profile, profileSchema),
    readRitual(database, ritualDate),
    readDrafts(database),
    readRecord(FIXED_KEYS.techniqueProgress, techniqueProgressListSchema),
    readRecord(FIXED_KEYS.breathSettings, breathSettingsSchema),
    readRecord(FIXED_KEYS.timerSettings, timerSettingsSchema),
    readRecord(FIXED_KEYS.unfinishedTimerSession, v.nullable(sessionSchema)),
    readRecord(FIXED_KEYS.downloads, downloadListSchema),
    readRecord(FIXED_KEYS.episodePositions, episodePositionsSchema),
    readRecord(FIXED_KEYS.shoppingTicks, shoppingTickListSchema),
  ]);
  if (schemaVersion !== null && schemaVersion > SCHEMA_VERSION) {
    return 'newerSchema';
  }
  const latestCheckin = profile?.latestCheckinKey
    ? await readRecord(profile.latestCheckinKey, checkinSchema)
    : null;
  return {
    hasStoredData: schemaVersion !== null,
    profile,
    ritual,
    drafts,
    latestCheckin,
    techniqueProgress,
    breathSettings,
    timerSettings,
    unfinishedTimerSession,
    downloads,
    episodePositions,
    shoppingTicks,
  };
}
