import type { ReactElement } from 'react';
import { useAccess } from '../hooks/useAccess';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ContentItem } from '../types/content';
import { Button } from './Button';
import { StackScreen } from './screen/StackScreen';
import { StatusMessage } from './StatusMessage';

interface Props {
  item: Pick<ContentItem, 'title' | 'locked'>;
  children: ReactElement;
}

/** Replaces an open screen when a refund locks its content. */
export function AccessGate({ item, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  if (useAccess(item)) {
    return children;
  }
  return (
    <StackScreen title={item.title}>
      <StatusMessage
        subject="privacy"
        title="Part of Lifetime"
        message="This opens with Sandhya Lifetime."
      >
        <Button
          label="See what Lifetime opens"
          onPress={() => navigation.navigate('Unlock')}
        />
      </StatusMessage>
    </StackScreen>
  );
}
