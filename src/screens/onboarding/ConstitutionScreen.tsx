import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { ScreenProps } from '../../types/routes';
import { ConstitutionView } from './ConstitutionView';

export function ConstitutionScreen({
  navigation,
  route,
}: ScreenProps<'Constitution'>): ReactElement {
  return (
    <ConstitutionView
      title="Your result"
      constitution={route.params.constitution}
      footer={
        <Button
          label="Retake quiz"
          variant="secondary"
          onPress={() => navigation.navigate('Quiz')}
        />
      }
    />
  );
}
