import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is pending, so a double tap runs once. Never rejects. */
  runAction(...args: Args): Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPendingRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    runAction,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
