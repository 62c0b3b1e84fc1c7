import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Collection } from '../../store/slices/createCollectionSlice';
import { loadCheckins } from '../../store/thunks/checkins';
import type { VikritiCheckin } from '../../types/records';

/** Starts loading the stored check-ins on mount. */
export function useCheckinHistory(): Collection<VikritiCheckin> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadCheckins());
  }, [dispatch]);
  return useAppSelector(state => state.checkins);
}
