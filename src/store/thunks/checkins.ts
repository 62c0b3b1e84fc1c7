import { v4 as createUuid } from 'uuid';
import { catalog } from '../../catalog';
import { createCheckin } from '../../domain/checkinRecord';
import type { CheckinAnswer } from '../../types/checkin';
import type { VikritiCheckin } from '../../types/records';
import { FIXED_KEYS, getCheckinKey, KEY_PREFIXES } from '../persistence/keys';
import { checkinSchema } from '../persistence/schemas/checkin';
import {
  selectCheckinAvailability,
  selectIsLatestCheckinUnusable,
  selectLatestCheckin,
} from '../selectors/checkins';
import { checkinsSlice } from '../slices/checkinsSlice';
import { checkinSaved } from '../slices/latestCheckinSlice';
import { profileSaved } from '../slices/profileSlice';
import type { AppThunk } from '../store';
import { refreshCalendar } from './lifecycle';
import { loadCollection } from './loadCollection';

export function loadCheckins(): AppThunk {
  return loadCollection(checkinsSlice, KEY_PREFIXES.checkin, checkinSchema);
}

/** Rejects without the purchase, without a dosha, and during the weekly limit. */
export function saveCheckin(
  answers: readonly CheckinAnswer[],
): AppThunk<Promise<VikritiCheckin>> {
  return async (dispatch, getState, { clock, database }) => {
    await dispatch(refreshCalendar());
    if (selectIsLatestCheckinUnusable(getState())) {
      await dispatch(loadCheckins());
    }
    return database.runExclusive(async ({ writeRecords }) => {
      const { status } = selectCheckinAvailability(getState());
      if (status !== 'ready') {
        throw new Error(
          `Check-in status must be 'ready', received '${status}'`,
        );
      }

      const { profile } = getState();
      const nowMs = clock.getNowMs();
      const checkin = createCheckin({
        id: createUuid(),
        takenAt: new Date(nowMs).toISOString(),
        localDate: clock.toLocalTime(nowMs).localDate,
        answers: [...answers],
        profile,
        previousCheckin: selectLatestCheckin(getState()),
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
  };
}
