import { useLoadOnOpen } from '../../hooks/useLoadOnOpen';
import { useAppSelector } from '../../store/hooks';
import type { Collection } from '../../store/slices/createCollectionSlice';
import { loadCheckins } from '../../store/thunks/checkins';
import type { VikritiCheckin } from '../../types/records';

/** Starts loading the stored check-ins as the screen opens. */
export function useCheckinHistory(): Collection<VikritiCheckin> {
  useLoadOnOpen(loadCheckins);
  return useAppSelector(state => state.checkins);
}
