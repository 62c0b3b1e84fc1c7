import { startTransition, useEffect, useState } from 'react';

/** Grows from `batchSize` to `totalCount`, one batch per interruptible render. */
export function useIncrementalCount(
  totalCount: number,
  batchSize: number,
): number {
  const [count, setCount] = useState(batchSize);
  useEffect(() => {
    if (count < totalCount) {
      startTransition(() => setCount(count + batchSize));
    }
  }, [count, totalCount, batchSize]);
  return Math.min(count, totalCount);
}
