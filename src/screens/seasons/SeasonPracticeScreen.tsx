import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function SeasonPracticeScreen(): ReactElement {
  return <StackScreen title="Practice">{null}</StackScreen>;
}
