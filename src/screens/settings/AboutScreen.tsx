import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function AboutScreen(): ReactElement {
  return <StackScreen title="About">{null}</StackScreen>;
}
