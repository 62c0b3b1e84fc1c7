import { createSelector } from '@reduxjs/toolkit';
import { catalog } from '../../catalog';
import { getDailyPicks, type PickRequest } from '../../domain/dailyPick';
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
