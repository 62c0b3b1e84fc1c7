import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function BreathPlayerScreen(): ReactElement {
  return <StackScreen title="Breath">{null}</StackScreen>;
}
