import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function DownloadsScreen(): ReactElement {
  return <StackScreen title="Downloads">{null}</StackScreen>;
}
