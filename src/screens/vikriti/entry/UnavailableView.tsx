import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/screen/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectHasCheckins } from '../../../store/selectors/checkins';
import { HistoryButton } from '../HistoryButton';

interface Props {
  reason: 'locked' | 'noDosha';
}

const CONTENT_BY_REASON = {
  locked: {
    title: 'Part of Lifetime',
    message:
      'One minute a week shows which dosha has drifted, and three small things to do about it.',
    buttonLabel: 'See what Lifetime opens',
    routeName: 'Unlock',
  },
  noDosha: {
    title: 'First, find your dosha',
    message:
      'A check-in compares your week with your constitution. The quiz finds that in about three minutes.',
    buttonLabel: 'Take the quiz',
    routeName: 'Quiz',
  },
} as const;

export function UnavailableView({ reason }: Props): ReactElement {
  const navigation = useAppNavigation();
  const hasCheckins = useAppSelector(selectHasCheckins);
  const { title, message, buttonLabel, routeName } = CONTENT_BY_REASON[reason];
  return (
    <StackScreen title="Weekly check-in">
      <StatusMessage subject="balance" title={title} message={message}>
        <Button
          label={buttonLabel}
          onPress={() => navigation.navigate(routeName)}
        />
        {hasCheckins && <HistoryButton variant="text" />}
      </StatusMessage>
    </StackScreen>
  );
}
