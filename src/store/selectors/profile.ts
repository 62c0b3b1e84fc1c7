import { createSelector } from '@reduxjs/toolkit';
import { canAccess, type Lockable } from '../../domain/access';
import type { Constitution } from '../../domain/quiz';
import type { Dosha } from '../../types/ayurveda';
import type { RootState } from '../store';

export function selectPrimaryDosha(state: RootState): Dosha | null {
  return state.profile.primaryDosha;
}

export function selectSecondaryDosha(state: RootState): Dosha | null {
  return state.profile.secondaryDosha;
}

export function selectLifetimeUnlocked(state: RootState): boolean {
  return state.profile.lifetimeUnlocked;
}

export function selectCanAccess(state: RootState, item: Lockable): boolean {
  return canAccess(item, selectLifetimeUnlocked(state));
}

/** null until the quiz is saved. */
export const selectConstitution = createSelector(
  [
    selectPrimaryDosha,
    selectSecondaryDosha,
    (state: RootState) => state.profile.quizScores,
  ],
  (primaryDosha, secondaryDosha, quizScores): Constitution | null =>
    primaryDosha && { primaryDosha, secondaryDosha, quizScores },
);
