import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Slider } from '../../components/player/Slider';
import { formatCount } from '../../domain/format';

interface Props {
  label: 'Duration' | 'Interval';
  minutes: number;
  maxMinutes: number;
  backdrop: 'plain' | 'dark';
  renderValue(minutes: number): ReactElement;
  onChange(minutes: number): void;
}

/** Whole minutes from 1 to `maxMinutes`: a slider for large changes, buttons for exact ones. */
export function MinutesPicker({
  label,
  minutes,
  maxMinutes,
  backdrop,
  renderValue,
  onChange,
}: Props): ReactElement {
  const [draggedMinutes, setDraggedMinutes] = useState<number | null>(null);
  const stepCount = maxMinutes - 1;

  function toMinutes(fraction: number): number {
    return 1 + Math.round(fraction * stepCount);
  }

  function addMinutes(deltaMinutes: number): void {
    const nextMinutes = Math.min(
      maxMinutes,
      Math.max(1, minutes + deltaMinutes),
    );
    onChange(nextMinutes);
    AccessibilityInfo.announceForAccessibility(
      formatCount(nextMinutes, 'minute'),
    );
  }

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon={IconMinus}
          label={`Shorter ${label.toLowerCase()}`}
          backdrop={backdrop}
          onPress={() => addMinutes(-1)}
        />
        <View style={styles.value}>
          {renderValue(draggedMinutes ?? minutes)}
        </View>
        <IconButton
          icon={IconPlus}
          label={`Longer ${label.toLowerCase()}`}
          backdrop={backdrop}
          onPress={() => addMinutes(1)}
        />
      </View>
      <Slider
        label={label}
        backdrop={backdrop}
        fraction={(minutes - 1) / stepCount}
        valueText={formatCount(minutes, 'minute')}
        step={1 / stepCount}
        onDrag={fraction => setDraggedMinutes(toMinutes(fraction))}
        onCommit={fraction => {
          setDraggedMinutes(null);
          onChange(toMinutes(fraction));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, alignItems: 'center' },
});
