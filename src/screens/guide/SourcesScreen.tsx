import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function SourcesScreen(): ReactElement {
  return <StackScreen title="Sources">{null}</StackScreen>;
}
