import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <TextField
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        style={[styles.input, { backgroundColor: colors.surface }]}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon icon={IconSearch} color={colors.textMuted} size={18} />
      </View>
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon icon={IconX} color={colors.textMuted} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: radii.button, paddingHorizontal: sizes.touchTarget },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 0, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
