import { startTransition, useEffect, useState } from 'react';

/** Grows from 0 to `totalCount`, one batch per interruptible render. */
export function useIncrementalCount(
  totalCount: number,
  batchSize: number,
): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < totalCount) {
      startTransition(() => setCount(count + batchSize));
    }
  }, [count, totalCount, batchSize]);
  return Math.min(count, totalCount);
}
