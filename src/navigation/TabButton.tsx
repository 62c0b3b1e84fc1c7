import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import type { TabParamList } from '../types/routes';

interface Props {
  /** Also the label. */
  name: keyof TabParamList;
  icon: IconComponent;
  isSelected: boolean;
  onSelect(name: keyof TabParamList): void;
}

export const TabButton = memo(
  ({ name, icon, isSelected, onSelect }: Props): ReactElement => {
    const { colors } = useTheme();
    const color = isSelected ? colors.primary : colors.textMuted;
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={styles.tab}
      >
        <View
          style={[
            styles.iconCircle,
            {
              backgroundColor: isSelected ? colors.primaryTint : colors.surface,
            },
          ]}
        >
          <Icon icon={icon} color={color} size={21} />
        </View>
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={1.15}
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {name}
        </AppText>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  iconCircle: {
    width: 36,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.semiBold },
});
