import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Question, QuestionSteps } from '../../hooks/useQuestionSteps';
import { spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from '../../types/icon';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ProgressBar } from '../ProgressBar';
import { StackScreen } from '../screen/StackScreen';
import { WrapRow } from '../WrapRow';
import { AnswerOption } from './AnswerOption';
import { QuestionnaireBackground } from './QuestionnaireBackground';

interface Props<Value> {
  title: string;
  question: Question<Value>;
  topicIcon: IconComponent;
  steps: QuestionSteps<Value>;
  /** Such as "Question 6 of 15". */
  progressLabel: string;
  progressDetail: string;
  progressPercent: number;
  nextLabel?: string;
  onNext(): void;
}

/** One question of the quiz or the check-in. */
export function QuestionPage<Value>({
  title,
  question,
  topicIcon,
  steps,
  progressLabel,
  progressDetail,
  progressPercent,
  nextLabel = 'Next',
  onNext,
}: Props<Value>): ReactElement {
  const { colors, questionnaire } = useTheme();
  const selectedValue = steps.answers[steps.index];
  const isAnswered = question.options.some(
    option => option.value === selectedValue,
  );

  // Screen-reader focus stays on the Next button when the question changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${progressLabel}. ${question.prompt}`,
    );
  }, [progressLabel, question.prompt]);

  const footer = (
    <View style={styles.buttons}>
      {steps.index > 0 && (
        <Button
          label="Back"
          variant="secondary"
          onPress={() => steps.goToIndex(steps.index - 1)}
          style={styles.backButton}
        />
      )}
      <Button
        label={nextLabel}
        isDisabled={!isAnswered}
        onPress={onNext}
        style={styles.nextButton}
      />
    </View>
  );

  return (
    <StackScreen
      title={title}
      background={<QuestionnaireBackground />}
      footer={footer}
      contentKey={steps.index}
    >
      <View style={styles.progress}>
        <WrapRow justify="space-between">
          <AppText variant="label" color={colors.primary}>
            {progressLabel}
          </AppText>
          <AppText variant="caption" color={colors.textBody}>
            {progressDetail}
          </AppText>
        </WrapRow>
        <ProgressBar
          label="Progress"
          percent={progressPercent}
          trackColor={questionnaire.track}
        />
      </View>
      <Card isRaised style={{ backgroundColor: questionnaire.card }}>
        <WrapRow>
          <Chip label={question.topic} icon={topicIcon} />
        </WrapRow>
        <View style={styles.prompt}>
          <AppText variant="question" role="heading">
            {question.prompt}
          </AppText>
          <AppText variant="detail">{question.hint}</AppText>
        </View>
        <View
          role="radiogroup"
          aria-label={question.prompt}
          style={styles.options}
        >
          {question.options.map(option => (
            <AnswerOption
              key={option.title}
              title={option.title}
              detail={option.detail}
              isSelected={option.value === selectedValue}
              onSelect={() => steps.selectAnswer(option.value)}
            />
          ))}
        </View>
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingTop: 4 },
  prompt: { gap: 4, paddingBottom: 4 },
  options: { gap: spacing.cardGap },
  buttons: { flexDirection: 'row', gap: 12 },
  backButton: { minWidth: '32%' },
  nextButton: { flex: 1 },
});
