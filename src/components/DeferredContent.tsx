import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** Mounts and updates `children` in a background render, so that they do not delay the frame that responds to a tap. */
export function DeferredContent({ children }: Props): ReactNode {
  return useDeferredValue(children, null);
}
