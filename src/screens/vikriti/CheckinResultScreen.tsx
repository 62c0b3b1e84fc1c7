import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function CheckinResultScreen(): ReactElement {
  return <StackScreen title="Weekly check-in">{null}</StackScreen>;
}
