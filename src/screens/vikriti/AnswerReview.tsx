import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QuestionnaireBackground } from '../../components/questionnaire/QuestionnaireBackground';
import { StackScreen } from '../../components/screen/StackScreen';
import { useTheme } from '../../theme/useTheme';
import type { CheckinAnswer } from '../../types/checkin';
import { AnswerRow } from './AnswerRow';
import { listAnsweredQuestions } from './checkinCatalog';

interface Props {
  answers: readonly CheckinAnswer[];
  footer: ReactNode;
  onEdit(questionIndex: number): void;
}

export function AnswerReview({ answers, footer, onEdit }: Props): ReactElement {
  const { questionnaire } = useTheme();
  return (
    <StackScreen
      title="Weekly check-in"
      background={<QuestionnaireBackground />}
      footer={footer}
    >
      <Card isRaised style={{ backgroundColor: questionnaire.card }}>
        <View>
          <AppText variant="question" role="heading">
            Was this your week?
          </AppText>
          <AppText variant="detail">
            Tap an answer to change it before you save.
          </AppText>
        </View>
        {listAnsweredQuestions(answers).map(({ question, option }, index) => (
          <AnswerRow
            key={question.id}
            question={question}
            option={option}
            tone={option.value === 'baseline' ? 'neutral' : 'primary'}
            onPress={() => onEdit(index)}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
