import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { catalog } from '../../catalog';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QuestionPage } from '../../components/questionnaire/QuestionPage';
import { countDoshas, getTopDoshas } from '../../domain/quiz';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useQuestionSteps } from '../../hooks/useQuestionSteps';
import type { Dosha } from '../../types/ayurveda';
import type { ScreenProps } from '../../types/routes';
import { getQuizIcon } from './quizIcons';

const QUESTIONS_PER_MINUTE = 5;

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { questions, tiebreak } = catalog.quiz;
  const steps = useQuestionSteps<Dosha>();
  // Saving the result removes this screen while it is not focused.
  const leaving = useLeaveConfirmation(
    useIsFocused() && steps.answers.length > 0,
  );

  const answers = steps.answers.slice(0, questions.length);
  const topDoshas = getTopDoshas(countDoshas(answers));
  const isTiebreak = steps.index === questions.length;
  const isLastStep =
    isTiebreak ||
    (steps.index === questions.length - 1 && topDoshas.length === 1);
  const question = questions[steps.index] ?? {
    ...tiebreak,
    options: tiebreak.options.filter(option =>
      topDoshas.includes(option.value),
    ),
  };
  const remainingMinutes = Math.ceil(
    (questions.length - steps.index) / QUESTIONS_PER_MINUTE,
  );

  function goToNextStep(): void {
    if (isLastStep) {
      navigation.navigate('QuizResult', {
        answers,
        tiebreakDosha: steps.answers[questions.length] ?? null,
      });
    } else {
      steps.goToIndex(steps.index + 1);
    }
  }

  return (
    <>
      <QuestionPage
        title="Your constitution"
        question={question}
        topicIcon={getQuizIcon(question.id)}
        steps={steps}
        progressLabel={
          isTiebreak
            ? 'One more question'
            : `Question ${steps.index + 1} of ${questions.length}`
        }
        progressDetail={
          isTiebreak ? 'To settle a tie' : `About ${remainingMinutes} min left`
        }
        progressPercent={Math.min(
          100,
          ((steps.index + 1) * 100) / questions.length,
        )}
        onNext={goToNextStep}
      />
      <ConfirmSheet
        isVisible={leaving.isConfirming}
        title="Leave the quiz?"
        message="Your answers so far will not be kept. You can start again at any time."
        confirmLabel="Leave the quiz"
        cancelLabel="Keep going"
        onConfirm={leaving.confirmLeave}
        onCancel={leaving.cancelLeave}
      />
    </>
  );
}
