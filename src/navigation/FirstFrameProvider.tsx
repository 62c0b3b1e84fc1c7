import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FirstFrameContext } from '../components/AfterFirstFrame';

interface Props {
  route: { name: string };
  children: ReactNode;
}

/** These replace the launch screen, so they appear whole. */
const LAUNCH_ROUTE_NAMES = ['Welcome', 'Tabs', 'Today'];

function FirstFrameProvider({ route, children }: Props): ReactElement {
  const [isFirstFrame, setIsFirstFrame] = useState(
    !LAUNCH_ROUTE_NAMES.includes(route.name),
  );

  // Not a transition: each batch of a loading journal would restart its render.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return <FirstFrameContext value={isFirstFrame}>{children}</FirstFrameContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout(props: Props): ReactElement {
  return <FirstFrameProvider {...props} />;
}
