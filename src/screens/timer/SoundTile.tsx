import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DeferredContent } from '../../components/DeferredContent';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from '../../types/icon';

interface Props {
  title: string;
  /** Read by a screen reader after the title. */
  hint: string;
  /** Of the grid's four columns. */
  columnSpan: 1 | 2;
  isSelected: boolean;
  badgeIcon: IconComponent | null;
  onPress(): void;
  /** The artwork. */
  children: ReactNode;
}

/** From a tile's edge to its artwork: the selection border and the gap inside it. */
export const TILE_INSET = 4;

export function SoundTile({
  title,
  hint,
  columnSpan,
  isSelected,
  badgeIcon,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      style={{ width: `${25 * columnSpan}%` }}
    >
      <View
        style={[
          styles.frame,
          { borderColor: isSelected ? colors.primary : colors.background },
        ]}
      >
        <View
          style={[styles.artwork, { backgroundColor: colors.surfaceMuted }]}
        >
          <DeferredContent>{children}</DeferredContent>
        </View>
        {badgeIcon && (
          <View style={[styles.badge, { backgroundColor: colors.surface }]}>
            <Icon
              icon={badgeIcon}
              size={14}
              color={isSelected ? colors.primary : colors.textBody}
            />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={isSelected ? colors.primary : undefined}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: TILE_INSET / 2,
    padding: TILE_INSET / 2,
    borderRadius: radii.button + TILE_INSET,
    marginBottom: 2,
  },
  artwork: {
    height: 76,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    right: 7,
    bottom: 7,
    padding: 4,
    borderRadius: radii.pill,
  },
});
