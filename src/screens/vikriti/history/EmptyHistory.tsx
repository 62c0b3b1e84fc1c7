import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function EmptyHistory(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <StatusMessage
      subject="balance"
      title="No check-ins yet"
      message="Each one adds a point here. In time you will see how your three doshas move with the seasons."
    >
      <Button
        label="Go to the check-in"
        onPress={() => navigation.popTo('Checkin')}
      />
    </StatusMessage>
  );
}
