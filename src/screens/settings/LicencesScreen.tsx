import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function LicencesScreen(): ReactElement {
  return <StackScreen title="Licences">{null}</StackScreen>;
}
