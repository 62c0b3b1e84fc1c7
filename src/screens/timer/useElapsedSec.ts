import { useEffect, useState } from 'react';
import { getElapsedMs, type Stopwatch } from '../../domain/stopwatch';
import { useServices } from '../../services/Services';
import { useIsAppVisible } from './useIsAppVisible';

/** Whole seconds, for display only. It renders once a second, and never in the background. */
export function useElapsedSec(stopwatch: Stopwatch): number {
  const { clock } = useServices();
  const isAppVisible = useIsAppVisible();
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function readStopwatch(): void {
      const elapsedMs = getElapsedMs(stopwatch, clock.getNowMs());
      setElapsedSec(Math.floor(elapsedMs / 1000));
      if (isAppVisible && stopwatch.resumedAtMs !== null) {
        timeout = setTimeout(readStopwatch, 1000 - (elapsedMs % 1000));
      }
    }

    readStopwatch();
    return () => clearTimeout(timeout);
  }, [stopwatch, isAppVisible, clock]);

  return elapsedSec;
}
