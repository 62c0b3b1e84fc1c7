import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function GuideChapterScreen(): ReactElement {
  return <StackScreen title="Guide">{null}</StackScreen>;
}
