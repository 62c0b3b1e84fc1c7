import { createSelector } from '@reduxjs/toolkit';
import { catalog } from '../../catalog';
import {
  getDailyPick,
  getDailyPicks,
  type PickRequest,
} from '../../domain/dailyPick';
import { listDates } from '../../domain/localDate';
import { selectHemisphere, selectLocalDate, selectTimeOfDay } from './calendar';
import { selectLifetimeUnlocked, selectPrimaryDosha } from './profile';

export const selectPickRequest = createSelector(
  [
    selectLocalDate,
    selectTimeOfDay,
    selectPrimaryDosha,
    selectHemisphere,
    selectLifetimeUnlocked,
  ],
  (localDate, timeOfDay, dosha, hemisphere, lifetimeUnlocked): PickRequest => ({
    items: catalog.items,
    localDate,
    timeOfDay,
    dosha,
    hemisphere,
    lifetimeUnlocked,
  }),
);

export const selectDailyPicks = createSelector(
  [selectPickRequest],
  getDailyPicks,
);

/** Today and the next six days. */
export const selectWeekAhead = createSelector([selectPickRequest], request =>
  listDates(request.localDate, 7).map(localDate => ({
    localDate,
    recipe: getDailyPick('recipe', { ...request, localDate }).item,
  })),
);
