import type { ReactNode } from 'react';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';

interface Props {
  children: ReactNode;
}

/** Omits `children` from the first frame of their route or sheet. Later mounts and updates are immediate. */
export function AfterFirstFrame({ children }: Props): ReactNode {
  return useIsFirstFrame() ? null : children;
}
