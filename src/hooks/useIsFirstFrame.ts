import { createContext, useContext } from 'react';

export const FirstFrameContext = createContext(false);

/** True while the enclosing route or sheet renders the frame that responds to the tap that opened it. */
export function useIsFirstFrame(): boolean {
  return useContext(FirstFrameContext);
}
