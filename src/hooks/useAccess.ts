import type { Lockable } from '../domain/access';
import { useAppSelector } from '../store/hooks';
import { selectCanAccess } from '../store/selectors/profile';

/** Whether the user can open `item`. It follows a purchase or refund at once. */
export function useAccess(item: Lockable): boolean {
  return useAppSelector(state => selectCanAccess(state, item));
}
