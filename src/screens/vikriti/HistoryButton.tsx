import type { ReactElement } from 'react';
import { Button, type ButtonVariant } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props {
  variant?: ButtonVariant;
}

export function HistoryButton({ variant }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="See history"
      variant={variant}
      // `pop` returns to a History that is already in the stack.
      onPress={() =>
        navigation.navigate('CheckinHistory', undefined, { pop: true })
      }
    />
  );
}
