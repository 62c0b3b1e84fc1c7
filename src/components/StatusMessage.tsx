import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SpotIllustration } from './illustrations/SpotIllustration';
import { useIsShortWindow } from './useIsShortWindow';

interface Props {
  subject: ComponentProps<typeof SpotIllustration>['subject'];
  title: string;
  message: string;
  /** The next step: usually one button. */
  children?: ReactNode;
}

/** An illustrated empty, error or completed state. It centres itself in the free space. */
export function StatusMessage({
  subject,
  title,
  message,
  children,
}: Props): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <View style={styles.container}>
      <SpotIllustration subject={subject} size={isShort ? 96 : 148} />
      <AppText variant="question" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" style={styles.column}>
        {message}
      </AppText>
      <View style={[styles.column, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 16,
  },
  column: { width: '100%', maxWidth: 320 },
  actions: { gap: 8, paddingTop: 10 },
});
