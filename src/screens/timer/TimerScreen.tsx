import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function TimerScreen(): ReactElement {
  return <StackScreen title="Timer">{null}</StackScreen>;
}
