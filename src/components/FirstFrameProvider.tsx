import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FirstFrameContext } from '../hooks/useIsFirstFrame';

interface Props {
  children: ReactNode;
}

/** `useIsFirstFrame` is true inside it until the frame after it mounts. */
export function FirstFrameProvider({ children }: Props): ReactElement {
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  // Not a transition: each batch of a loading journal would restart its render.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return <FirstFrameContext value={isFirstFrame}>{children}</FirstFrameContext>;
}
