import { useState, type ReactElement } from 'react';
import { getItem } from '../../catalog/queries';
import { AccessGate } from '../../components/AccessGate';
import type { ScreenProps } from '../../types/routes';
import { BreathPractice } from './BreathPractice';
import { TeachingSteps } from './teaching/TeachingSteps';
import { TechniqueOverview } from './teaching/TechniqueOverview';

export function BreathPlayerScreen({
  route,
}: ScreenProps<'BreathPlayer'>): ReactElement {
  const technique = getItem('technique', route.params.techniqueId);
  const [stage, setStage] = useState<'overview' | 'teaching' | 'practice'>(
    'overview',
  );

  function renderStage(): ReactElement {
    switch (stage) {
      case 'overview':
        return (
          <TechniqueOverview
            technique={technique}
            onLearn={() => setStage('teaching')}
            onSkip={() => setStage('practice')}
          />
        );
      case 'teaching':
        return (
          <TeachingSteps
            technique={technique}
            onBack={() => setStage('overview')}
            onFinish={() => setStage('practice')}
          />
        );
      case 'practice':
        return <BreathPractice technique={technique} />;
    }
  }

  return <AccessGate item={technique}>{renderStage()}</AccessGate>;
}
