import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function CheckinHistoryScreen(): ReactElement {
  return <StackScreen title="Your balance">{null}</StackScreen>;
}
