import type { ReactElement } from 'react';
import { FirstFrameProvider } from '../components/FirstFrameProvider';

interface Props {
  route: { name: string };
  children: ReactElement;
}

/** These replace the launch screen, so they appear whole. */
const LAUNCH_ROUTE_NAMES = ['Welcome', 'Tabs'];

/** The root stack's `screenLayout`. */
export function renderScreenLayout({ route, children }: Props): ReactElement {
  if (LAUNCH_ROUTE_NAMES.includes(route.name)) {
    return children;
  }
  return <FirstFrameProvider>{children}</FirstFrameProvider>;
}
