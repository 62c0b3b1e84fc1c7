import type { VikritiCheckin } from '../../types/records';
import {
  compareDescending,
  createCollectionSlice,
} from './createCollectionSlice';

export const checkinsSlice = createCollectionSlice(
  'checkins',
  (left: VikritiCheckin, right: VikritiCheckin) =>
    compareDescending(left.takenAt, right.takenAt),
);
