import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StandaloneScreen } from '../../components/screen/StandaloneScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { launchApp } from '../../store/thunks/lifecycle';

interface Props {
  children: ReactElement;
}

/** Renders `children` only once the stored records are read, so nothing can write before that. */
export function LaunchGate({ children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.launch.status);
  const retrying = useAsyncAction(() => dispatch(launchApp()));

  useEffect(() => {
    if (status === 'loading') {
      dispatch(launchApp());
    }
  }, [dispatch, status]);

  if (status === 'ready') {
    return children;
  }
  return (
    <StandaloneScreen>
      {status === 'readFailed' && (
        <StatusMessage
          subject="error"
          title="Your records didn't open"
          message="Nothing has been changed or lost. Try again, or restart your phone if this keeps happening."
        >
          <Button
            label="Try again"
            isPending={retrying.isPending}
            onPress={retrying.runAction}
          />
        </StatusMessage>
      )}
      {status === 'newerSchema' && (
        <StatusMessage
          subject="privacy"
          title="Please update Sandhya"
          message="Your records were saved by a newer version of the app. They are safe, and will open after you update."
        />
      )}
    </StandaloneScreen>
  );
}
