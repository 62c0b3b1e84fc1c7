import type { Session } from '../../types/records';
import {
  compareDescending,
  createCollectionSlice,
} from './createCollectionSlice';

export const sessionsSlice = createCollectionSlice(
  'sessions',
  (left: Session, right: Session) =>
    compareDescending(left.startedAt, right.startedAt),
);
