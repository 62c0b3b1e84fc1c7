import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { onDarkColors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';

interface Props {
  durationMin: number;
  onSelect(durationMin: number): void;
}

const PRESETS_MIN = [5, 10, 20, 30, 60];

export function DurationPresets({
  durationMin,
  onSelect,
}: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Usual lengths" style={styles.row}>
      {PRESETS_MIN.map(presetMin => {
        const isSelected = presetMin === durationMin;
        return (
          <Touchable
            key={presetMin}
            role="radio"
            aria-label={`${presetMin} minutes`}
            aria-checked={isSelected}
            onPress={() => onSelect(presetMin)}
            style={[styles.preset, isSelected && styles.selectedPreset]}
          >
            <AppText
              variant="cardTitle"
              color={isSelected ? onDarkColors.onHighlight : onDarkColors.text}
            >
              {presetMin}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  preset: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: onDarkColors.control,
  },
  selectedPreset: { backgroundColor: onDarkColors.accent },
});
