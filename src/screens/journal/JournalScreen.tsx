import type { ReactElement } from 'react';
import { TabScreen } from '../../components/screen/TabScreen';

export function JournalScreen(): ReactElement {
  return <TabScreen title="Journal">{null}</TabScreen>;
}
