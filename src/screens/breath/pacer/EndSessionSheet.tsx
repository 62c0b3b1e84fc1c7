import { useEffect, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { formatCount } from '../../../domain/format';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import type { ActiveBreathRun } from './useBreathRun';

interface Props {
  run: ActiveBreathRun;
}

/** Intercepts every attempt to leave a running session, and pauses while it asks. */
export function EndSessionSheet({ run }: Props): ReactElement {
  const { completedRoundCount, pauseSession } = run;
  const { isConfirming, cancelLeave } = useLeaveConfirmation(!run.isEnding);

  useEffect(() => {
    if (isConfirming) {
      pauseSession();
    }
  }, [isConfirming, pauseSession]);

  function confirmEnd(): void {
    // The route stays open for the closing exhale and the completion screen.
    cancelLeave();
    run.endSession();
  }

  function cancelEnd(): void {
    cancelLeave();
    run.resumeSession();
  }

  return (
    <ConfirmSheet
      isVisible={isConfirming}
      title="End this session?"
      message={
        completedRoundCount === 0
          ? 'The first round is not complete yet, so this session will not be saved.'
          : `Your ${formatCount(completedRoundCount, 'complete round')} will be saved.`
      }
      confirmLabel="End session"
      confirmVariant="highlight"
      cancelLabel="Keep breathing"
      onConfirm={confirmEnd}
      onCancel={cancelEnd}
    />
  );
}
