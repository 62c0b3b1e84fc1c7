import { useLayoutEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/store';
import { useIsFirstFrame } from './useIsFirstFrame';

/** Dispatches `loadRecords`, a stable function, once: after a stack screen's first frame, or as a tab mounts. */
export function useLoadOnOpen(loadRecords: () => AppThunk): void {
  const dispatch = useAppDispatch();
  const isFirstFrame = useIsFirstFrame();
  // A layout effect, so that the failure of an earlier load is never painted.
  useLayoutEffect(() => {
    if (!isFirstFrame) {
      dispatch(loadRecords());
    }
  }, [dispatch, isFirstFrame, loadRecords]);
}
