import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/store';
import { useIsFirstFrame } from './useIsFirstFrame';

/** Dispatches `loadRecords` once, after the screen's first frame. */
export function useLoadOnOpen(loadRecords: () => AppThunk): void {
  const dispatch = useAppDispatch();
  const isFirstFrame = useIsFirstFrame();
  useEffect(() => {
    if (!isFirstFrame) {
      dispatch(loadRecords());
    }
  }, [dispatch, isFirstFrame, loadRecords]);
}
