import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function CheckinQuestionsScreen(): ReactElement {
  return <StackScreen title="Weekly check-in">{null}</StackScreen>;
}
