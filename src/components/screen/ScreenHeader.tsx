import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sizes } from '../../theme/layout';
import { onDarkColors } from '../../theme/colors';
import { AppText } from '../AppText';
import { IconButton, type Backdrop, type IconAction } from '../IconButton';

export interface ScreenHeaderProps {
  title?: string;
  action?: IconAction;
  backdrop?: Backdrop;
}

export function ScreenHeader({
  title,
  action,
  backdrop,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={IconArrowLeft}
        label="Go back"
        backdrop={backdrop}
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <AppText
          variant="section"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          color={backdrop === 'dark' ? onDarkColors.text : undefined}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {action ? (
        <IconButton {...action} backdrop={backdrop} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { flex: 1 },
  spacer: { width: sizes.touchTarget },
});
