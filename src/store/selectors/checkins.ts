import { createSelector } from '@reduxjs/toolkit';
import { canAccess, CHECKIN_FEATURE } from '../../domain/access';
import { findCheckinPattern } from '../../domain/checkinPattern';
import { isCheckinCurrent, isMisdated } from '../../domain/checkinSchedule';
import type { Dosha } from '../../types/ayurveda';
import type { VikritiCheckin } from '../../types/records';
import type { RootState } from '../store';
import { selectHemisphere, selectLocalDate } from './calendar';
import { selectLifetimeUnlocked, selectPrimaryDosha } from './profile';

export type CheckinAvailability =
  | { status: 'locked' | 'noDosha' | 'ready' }
  | { status: 'waiting'; currentCheckin: VikritiCheckin };

export function selectHasCheckins(state: RootState): boolean {
  return state.profile.latestCheckinKey !== null;
}

/** The loaded history, newest first, without records that a wrong clock dated in the future. */
export const selectPastCheckins = createSelector(
  [(state: RootState) => state.checkins.records, selectLocalDate],
  (checkins, today) =>
    checkins.filter(({ localDate }) => !isMisdated(localDate, today)),
);

/** True when the record saved last is invalid or misdated. The limit then depends on the history. */
export function selectIsLatestCheckinUnusable(state: RootState): boolean {
  return state.latestCheckin === null
    ? selectHasCheckins(state)
    : isMisdated(state.latestCheckin.localDate, selectLocalDate(state));
}

export function selectLatestCheckin(state: RootState): VikritiCheckin | null {
  return selectIsLatestCheckinUnusable(state)
    ? (selectPastCheckins(state)[0] ?? null)
    : state.latestCheckin;
}

export const selectCheckinAvailability = createSelector(
  [
    selectLifetimeUnlocked,
    selectPrimaryDosha,
    selectLatestCheckin,
    selectLocalDate,
  ],
  (lifetimeUnlocked, primaryDosha, checkin, today): CheckinAvailability => {
    if (!canAccess(CHECKIN_FEATURE, lifetimeUnlocked)) {
      return { status: 'locked' };
    }
    if (primaryDosha === null) {
      return { status: 'noDosha' };
    }
    return checkin && isCheckinCurrent(checkin.localDate, today)
      ? { status: 'waiting', currentCheckin: checkin }
      : { status: 'ready' };
  },
);

/** The drift of this week's check-in. */
export function selectCurrentDrift(state: RootState): Dosha | null {
  const availability = selectCheckinAvailability(state);
  return availability.status === 'waiting'
    ? availability.currentCheckin.drift
    : null;
}

/** The check-in saved last is available before the history loads. */
export function selectCheckinById(
  { latestCheckin, checkins }: RootState,
  checkinId: string,
): VikritiCheckin | undefined {
  return latestCheckin?.id === checkinId
    ? latestCheckin
    : checkins.records.find(({ id }) => id === checkinId);
}

/** null until the whole history has loaded, because a part of it can show a different pattern. */
export const selectCheckinPattern = createSelector(
  [
    (state: RootState) => state.checkins.status,
    selectPastCheckins,
    selectHemisphere,
  ],
  (status, checkins, hemisphere) =>
    status === 'loaded' ? findCheckinPattern(checkins, hemisphere) : null,
);
