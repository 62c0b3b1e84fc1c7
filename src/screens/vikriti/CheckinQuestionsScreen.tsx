import { useEffect, useState, type ReactElement } from 'react';
import { AccessGate } from '../../components/AccessGate';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QuestionPage } from '../../components/questionnaire/QuestionPage';
import { CHECKIN_FEATURE } from '../../domain/access';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useQuestionSteps } from '../../hooks/useQuestionSteps';
import { useAppDispatch } from '../../store/hooks';
import { saveCheckin } from '../../store/thunks/checkins';
import { CHECKIN_DOMAINS, type CheckinAnswer } from '../../types/checkin';
import type { ScreenProps } from '../../types/routes';
import { AnswerReview } from './AnswerReview';
import { getQuestion } from './checkinCatalog';
import { DOMAIN_ICONS } from './checkinIcons';

const TITLE = 'Weekly check-in';
const QUESTION_COUNT = CHECKIN_DOMAINS.length;
const REVIEW_INDEX = QUESTION_COUNT;

export function CheckinQuestionsScreen({
  navigation,
}: ScreenProps<'CheckinQuestions'>): ReactElement {
  const dispatch = useAppDispatch();
  const steps = useQuestionSteps<CheckinAnswer>();
  const [savedId, setSavedId] = useState<string | null>(null);
  const leaving = useLeaveConfirmation(
    steps.answers.length > 0 && savedId === null,
  );
  const saving = useAsyncAction(async () => {
    const checkin = await dispatch(saveCheckin(steps.answers));
    setSavedId(checkin.id);
  });

  // Navigates after the render that turns the leave confirmation off.
  useEffect(() => {
    if (savedId !== null) {
      navigation.replace('CheckinResult', { checkinId: savedId });
    }
  }, [navigation, savedId]);

  const question = getQuestion(steps.index);
  const isComplete = steps.answers.length === QUESTION_COUNT;
  const reviewFooter = (
    <>
      {saving.hasFailed && <ErrorNotice />}
      <Button
        label="Save and see my result"
        isPending={saving.isPending || savedId !== null}
        onPress={saving.runAction}
      />
    </>
  );

  return (
    <>
      <AccessGate item={{ ...CHECKIN_FEATURE, title: TITLE }}>
        {steps.index === REVIEW_INDEX ? (
          <AnswerReview
            answers={steps.answers}
            footer={reviewFooter}
            onEdit={steps.goToIndex}
          />
        ) : (
          <QuestionPage
            title={TITLE}
            question={question}
            topicIcon={DOMAIN_ICONS[question.id]}
            steps={steps}
            progressLabel={`Question ${steps.index + 1} of ${QUESTION_COUNT}`}
            progressDetail="The past seven days"
            progressPercent={((steps.index + 1) * 100) / QUESTION_COUNT}
            nextLabel={isComplete ? 'Review' : 'Next'}
            onNext={() =>
              steps.goToIndex(isComplete ? REVIEW_INDEX : steps.index + 1)
            }
          />
        )}
      </AccessGate>
      <ConfirmSheet
        isVisible={leaving.isConfirming}
        title="Leave the check-in?"
        message="These answers will not be kept. You can still check in later today."
        confirmLabel="Leave the check-in"
        cancelLabel="Keep going"
        onConfirm={leaving.confirmLeave}
        onCancel={leaving.cancelLeave}
      />
    </>
  );
}
