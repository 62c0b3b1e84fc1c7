import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function SessionHistoryScreen(): ReactElement {
  return <StackScreen title="Past sessions">{null}</StackScreen>;
}
