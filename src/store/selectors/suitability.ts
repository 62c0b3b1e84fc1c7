import { createSelector } from '@reduxjs/toolkit';
import type { SuitabilityProfile } from '../../domain/suitability';
import {
  selectLifetimeUnlocked,
  selectPrimaryDosha,
  selectSecondaryDosha,
} from './profile';

export const selectSuitabilityProfile = createSelector(
  [selectPrimaryDosha, selectSecondaryDosha, selectLifetimeUnlocked],
  (primaryDosha, secondaryDosha, lifetimeUnlocked): SuitabilityProfile => ({
    primaryDosha,
    secondaryDosha,
    lifetimeUnlocked,
  }),
);
