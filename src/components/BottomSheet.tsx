import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';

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
  const { horizontalPadding, topInset, bottomInset } = useScreenLayout();
  // A Modal would stay above a screen that a reminder pushes.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }
  const sidePadding = { paddingHorizontal: horizontalPadding };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetBackdrop onEscape={onClose}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: topInset + sizes.header }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
          <View style={[styles.header, sidePadding]}>
            <AppText variant="question" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={IconX} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.content,
              sidePadding,
              { paddingBottom: bottomInset },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </SheetBackdrop>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dismissArea: {
    flexGrow: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 18,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  content: { gap: 12 },
});
