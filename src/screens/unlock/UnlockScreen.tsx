import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function UnlockScreen(): ReactElement {
  return <StackScreen title="Sandhya Lifetime">{null}</StackScreen>;
}
