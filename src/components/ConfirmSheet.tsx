import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonVariant } from './Button';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel: string;
  isPending?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown above the buttons, such as an error. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  isPending,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText>{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </BottomSheet>
  );
}
