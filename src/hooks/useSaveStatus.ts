import { useCallback, useState } from 'react';

interface SaveStatus {
  /** True when the save that settled last was rejected. */
  hasSaveFailed: boolean;
  observeSave(save: Promise<void>): void;
}

/** For saves that may overlap. `useAsyncAction` would drop the later one. */
export function useSaveStatus(): SaveStatus {
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const observeSave = useCallback((save: Promise<void>) => {
    save.then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }, []);
  return { hasSaveFailed, observeSave };
}
