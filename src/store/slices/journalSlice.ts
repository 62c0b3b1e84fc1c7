import type { JournalEntry } from '../../types/records';
import {
  compareDescending,
  createCollectionSlice,
} from './createCollectionSlice';

export const journalSlice = createCollectionSlice(
  'journal',
  (left: JournalEntry, right: JournalEntry) =>
    compareDescending(left.localDate, right.localDate) ||
    compareDescending(left.createdAt, right.createdAt),
);
