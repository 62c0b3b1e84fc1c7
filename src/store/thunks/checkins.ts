import { v4 as createUuid } from 'uuid';
import { catalog } from '../../catalog';
import { canAccess, CHECKIN_FEATURE } from '../../domain/access';
import { createCheckin } from '../../domain/checkinRecord';
import { isCheckinCurrent } from '../../domain/checkinSchedule';
import type { CheckinAnswer } from '../../types/checkin';
import type { VikritiCheckin } from '../../types/records';
import { FIXED_KEYS, getCheckinKey, KEY_PREFIXES } from '../persistence/keys';
import { checkinSchema } from '../persistence/schemas/checkin';
import { checkinsSlice } from '../slices/checkinsSlice';
import { checkinSaved } from '../slices/latestCheckinSlice';
import { profileSaved } from '../slices/profileSlice';
import type { AppThunk } from '../store';
import { loadCollection } from './loadCollection';

export function loadCheckins(): AppThunk {
  return loadCollection(checkinsSlice, KEY_PREFIXES.checkin, checkinSchema);
}

/** Rejects without the purchase, without a dosha, and during the weekly limit. */
export function saveCheckin(
  answers: readonly CheckinAnswer[],
): AppThunk<Promise<VikritiCheckin>> {
  return (dispatch, getState, { clock, database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const { profile, latestCheckin } = getState();
      const nowMs = clock.getNowMs();
      const { localDate } = clock.toLocalTime(nowMs);
      if (!canAccess(CHECKIN_FEATURE, profile.lifetimeUnlocked)) {
        throw new Error('saveCheckin requires profile.lifetimeUnlocked');
      }
      if (
        latestCheckin &&
        isCheckinCurrent(latestCheckin.localDate, localDate)
      ) {
        throw new Error(
          `The check-in of ${latestCheckin.localDate} blocks another on ${localDate}`,
        );
      }

      const checkin = createCheckin({
        id: createUuid(),
        takenAt: new Date(nowMs).toISOString(),
        localDate,
        answers: [...answers],
        profile,
        previousCheckin: latestCheckin,
        suggestions: catalog.checkinSuggestions,
      });
      const latestCheckinKey = getCheckinKey(checkin);
      const updatedProfile = { ...profile, latestCheckinKey };
      await writeRecords({
        [latestCheckinKey]: checkin,
        [FIXED_KEYS.profile]: updatedProfile,
      });

      dispatch(profileSaved(updatedProfile));
      dispatch(checkinSaved(checkin));
      dispatch(checkinsSlice.actions.recordsUpserted([checkin]));
      return checkin;
    });
}
