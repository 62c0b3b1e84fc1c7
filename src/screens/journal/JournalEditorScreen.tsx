import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function JournalEditorScreen(): ReactElement {
  return <StackScreen title="Journal">{null}</StackScreen>;
}
