import { useState, type ReactElement } from 'react';
import { formatDuration } from '../../components/player/formatDuration';
import { SessionComplete } from '../../components/player/SessionComplete';
import type { BreathPlan } from '../../domain/breathPlan';
import { formatCount } from '../../domain/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { logSession } from '../../store/thunks/sessions';
import type { Technique } from '../../types/content';
import type { Session } from '../../types/records';
import { BreathBackground } from './BreathBackground';
import { BreathSetup } from './BreathSetup';
import { BreathPacer } from './pacer/BreathPacer';
import { useBreathSettings } from './useBreathSettings';
import { CompletionCue } from './CompletionCue';

interface Props {
  technique: Technique;
}

type Stage =
  | { name: 'setup' }
  | { name: 'pacer'; session: Session; plan: BreathPlan }
  | { name: 'complete'; session: Session };

/** Everything after the teaching: setup, pacer and completion. */
export function BreathPractice({ technique }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settingsForm = useBreathSettings();
  const [stage, setStage] = useState<Stage>({ name: 'setup' });
  const logging = useAsyncAction((session: Session) =>
    dispatch(logSession(session)),
  );

  async function finishSession(session: Session): Promise<void> {
    if (session.rounds === 0) {
      navigation.goBack();
      return;
    }
    await logging.runAction(session);
    setStage({ name: 'complete', session });
  }

  switch (stage.name) {
    case 'setup':
      return (
        <BreathSetup
          technique={technique}
          settingsForm={settingsForm}
          onBegin={(session, plan) =>
            setStage({ name: 'pacer', session, plan })
          }
        />
      );
    case 'pacer':
      return (
        <BreathPacer
          technique={technique}
          session={stage.session}
          plan={stage.plan}
          settingsForm={settingsForm}
          onFinish={finishSession}
        />
      );
    case 'complete':
      return (
        <>
          <SessionComplete
            title={technique.title}
            message="Let the breath return to its own pace. Stay a moment and notice how you feel."
            facts={[
              formatDuration(stage.session.durationSec),
              formatCount(stage.session.rounds ?? 0, 'round'),
            ]}
            session={stage.session}
            background={<BreathBackground />}
            onRetrySave={
              logging.hasFailed
                ? () => logging.runAction(stage.session)
                : undefined
            }
          />
          <CompletionCue settings={settingsForm.settings} />
        </>
      );
  }
}
