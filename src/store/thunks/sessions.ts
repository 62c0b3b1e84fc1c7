import { v4 as createUuid } from 'uuid';
import { getRitualDate } from '../../domain/timeOfDay';
import type { Clock } from '../../services/Clock';
import type { Session } from '../../types/records';
import { FIXED_KEYS, getSessionKey, KEY_PREFIXES } from '../persistence/keys';
import { readRitual, toRitualRecord } from '../persistence/ritual';
import { sessionSchema } from '../persistence/schemas/session';
import { profileSaved } from '../slices/profileSlice';
import { ritualSaved } from '../slices/ritualSlice';
import { sessionsSlice } from '../slices/sessionsSlice';
import type { AppThunk } from '../store';
import { loadCollection } from './loadCollection';

export function loadSessions(): AppThunk {
  return loadCollection(sessionsSlice, KEY_PREFIXES.session, sessionSchema);
}

/** A session that starts now. Set `durationSec` and `rounds` before logging it. */
export function createSession(
  clock: Clock,
  kind: Session['kind'],
  contentId: string | null,
): Session {
  const nowMs = clock.getNowMs();
  return {
    id: createUuid(),
    kind,
    contentId,
    startedAt: new Date(nowMs).toISOString(),
    localDate: clock.toLocalTime(nowMs).localDate,
    durationSec: 0,
    rounds: null,
  };
}

/**
 * Stores `session`, atomically with any `otherRecords`. Logging the same session
 * again updates it without counting it twice.
 */
export function logSession(
  session: Session,
  otherRecords: Record<string, unknown> = {},
): AppThunk {
  return (dispatch, getState, { clock, database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const key = getSessionKey(session);
      const isNew = (await database.readRecord(key, sessionSchema)) === null;
      const { sessionCount } = getState().profile;
      const profile = {
        ...getState().profile,
        sessionCount: isNew ? sessionCount + 1 : sessionCount,
      };
      const { localDate, hour } = clock.toLocalTime(
        Date.parse(session.startedAt),
      );
      const ritual =
        session.kind === 'breath'
          ? {
              ...(await readRitual(database, getRitualDate(localDate, hour))),
              middayDone: true,
            }
          : null;

      await writeRecords({
        ...otherRecords,
        ...(ritual && toRitualRecord(ritual)),
        [key]: session,
        [FIXED_KEYS.profile]: profile,
      });

      dispatch(profileSaved(profile));
      dispatch(sessionsSlice.actions.recordsUpserted([session]));
      if (ritual) {
        dispatch(ritualSaved(ritual));
      }
    });
}
