import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function HerbScreen(): ReactElement {
  return <StackScreen title="Herb">{null}</StackScreen>;
}
