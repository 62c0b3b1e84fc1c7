import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { onDarkColors } from '../theme/colors';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

interface Props {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  const { horizontalPadding, bottomInset } = useScreenLayout();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={styles.dismissArea}
        />
        <ScrollView
          bounces={false}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          contentContainerStyle={[
            styles.content,
            {
              paddingHorizontal: horizontalPadding,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <AppText variant="question" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: onDarkColors.backdrop },
  dismissArea: {
    flexGrow: 1,
    minHeight: 80,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  content: { paddingTop: 26, gap: 12 },
});
