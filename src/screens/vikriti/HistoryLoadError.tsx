import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppDispatch } from '../../store/hooks';
import { loadCheckins } from '../../store/thunks/checkins';

export function HistoryLoadError(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <StatusMessage
      subject="error"
      title="Past check-ins didn't open"
      message="They are still on this phone, and nothing has been changed."
    >
      <Button label="Try again" onPress={() => dispatch(loadCheckins())} />
    </StatusMessage>
  );
}
