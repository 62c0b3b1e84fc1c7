import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoDownloads(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <StatusMessage
      subject="downloads"
      title="Nothing downloaded yet"
      message="Tap Download on a meditation or an episode, and it will play wherever you are."
    >
      <Button
        label="Browse meditations"
        onPress={() =>
          navigation.popTo('Tabs', {
            screen: 'Practice',
            params: { section: 'guided' },
          })
        }
      />
    </StatusMessage>
  );
}
