import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function PodcastScreen(): ReactElement {
  return <StackScreen title="Podcast">{null}</StackScreen>;
}
