import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { CheckIndicator } from '../CheckIndicator';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  detail: string;
  isSelected: boolean;
  onSelect(): void;
}

export function AnswerOption({
  title,
  detail,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { colors, questionnaire } = useTheme();
  const selectedStyle = {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected ? selectedStyle : { borderColor: questionnaire.track },
      ]}
    >
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="detail">{detail}</AppText>
      </View>
      <CheckIndicator isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
