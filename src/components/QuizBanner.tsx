import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { onDarkColors } from '../theme/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { GradientCard } from './GradientCard';

interface Props {
  /** What the quiz would change on this screen. */
  message: string;
}

/** Invites a user who has no dosha to the quiz. */
export function QuizBanner({ message }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <GradientCard
      overline="About three minutes"
      action={
        <Button
          label="Take the quiz"
          variant="highlight"
          onPress={() => navigation.navigate('Quiz')}
        />
      }
    >
      <AppText variant="question" role="heading" color={onDarkColors.text}>
        Find your dosha
      </AppText>
      <AppText color={onDarkColors.textSecondary}>{message}</AppText>
    </GradientCard>
  );
}
