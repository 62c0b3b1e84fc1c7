import { createSelector } from '@reduxjs/toolkit';
import { countDaysBetween } from '../../domain/localDate';
import type { RootState } from '../store';
import { selectLocalDate } from './calendar';

const TICK_LIFETIME_DAYS = 7;

export const selectShoppingTicks = createSelector(
  [(state: RootState) => state.shoppingTicks, selectLocalDate],
  (ticks, today) =>
    ticks.filter(
      tick => countDaysBetween(tick.localDate, today) < TICK_LIFETIME_DAYS,
    ),
);
