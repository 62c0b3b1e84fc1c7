import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function PrivacyScreen(): ReactElement {
  return <StackScreen title="Privacy">{null}</StackScreen>;
}
