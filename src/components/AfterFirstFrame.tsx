import { createContext, useContext, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** True while the enclosing route renders the frame that answers the tap that opened it. */
export const FirstFrameContext = createContext(false);

/** Omits `children` from the first frame of their route. Later mounts and updates are immediate. */
export function AfterFirstFrame({ children }: Props): ReactNode {
  return useContext(FirstFrameContext) ? null : children;
}
