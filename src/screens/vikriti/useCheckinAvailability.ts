import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCheckinAvailability,
  selectIsLatestCheckinUnusable,
  type CheckinAvailability,
} from '../../store/selectors/checkins';
import { loadCheckins } from '../../store/thunks/checkins';

export function useCheckinAvailability(): CheckinAvailability {
  const dispatch = useAppDispatch();
  const needsHistory = useAppSelector(selectIsLatestCheckinUnusable);
  useEffect(() => {
    if (needsHistory) {
      dispatch(loadCheckins());
    }
  }, [dispatch, needsHistory]);
  return useAppSelector(selectCheckinAvailability);
}
