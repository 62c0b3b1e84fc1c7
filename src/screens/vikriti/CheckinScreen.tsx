import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function CheckinScreen(): ReactElement {
  return <StackScreen title="Weekly check-in">{null}</StackScreen>;
}
