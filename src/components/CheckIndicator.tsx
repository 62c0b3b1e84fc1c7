import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

interface Props {
  isChecked: boolean;
}

/** The circle of a radio button or checkbox. Its parent is the control. */
export function CheckIndicator({ isChecked }: Props): ReactElement {
  const { colors } = useTheme();
  const checkedStyle = {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  };
  return (
    <View
      style={[
        styles.circle,
        isChecked ? checkedStyle : { borderColor: colors.controlBorder },
      ]}
    >
      {isChecked && (
        <Icon icon={IconCheck} color={colors.onPrimary} size={16} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
