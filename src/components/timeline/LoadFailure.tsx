import type { ReactElement } from 'react';
import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';

interface Props {
  title: string;
  onRetry(): void;
}

export function LoadFailure({ title, onRetry }: Props): ReactElement {
  return (
    <StatusMessage
      subject="error"
      title={title}
      message="Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusMessage>
  );
}
