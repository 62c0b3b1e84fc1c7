import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function TrackPlayerScreen(): ReactElement {
  return <StackScreen title="Listen">{null}</StackScreen>;
}
