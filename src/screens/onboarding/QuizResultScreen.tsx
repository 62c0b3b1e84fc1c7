import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { HemispherePicker } from '../../components/HemispherePicker';
import { countDoshas, getConstitution } from '../../domain/quiz';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { saveQuizResult } from '../../store/thunks/profile';
import type { ScreenProps } from '../../types/routes';
import { ConstitutionView } from './ConstitutionView';

export function QuizResultScreen({
  navigation,
  route,
}: ScreenProps<'QuizResult'>): ReactElement {
  const dispatch = useAppDispatch();
  const { answers, tiebreakDosha } = route.params;
  const saving = useAsyncAction(async () => {
    await dispatch(saveQuizResult(answers, tiebreakDosha));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  });
  const footer = (
    <>
      {saving.hasFailed && <ErrorNotice />}
      <Button label="Save" onPress={saving.runAction} />
    </>
  );

  return (
    <ConstitutionView
      title="Your result"
      constitution={getConstitution(countDoshas(answers), tiebreakDosha)}
      footer={footer}
    >
      <HemispherePicker />
    </ConstitutionView>
  );
}
