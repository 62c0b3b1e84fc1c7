import type { ReactElement } from 'react';
import { TabScreen } from '../../components/screen/TabScreen';

export function SeasonsScreen(): ReactElement {
  return <TabScreen title="Seasons">{null}</TabScreen>;
}
