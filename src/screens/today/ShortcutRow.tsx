import IconBook from '@tabler/icons-react-native/IconBook';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { CHECKIN_FEATURE } from '../../domain/access';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

export function ShortcutRow(): ReactElement {
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();
  const { openCheckin } = useContentNavigation();
  const shortcuts = [
    {
      label: 'Check-in',
      icon: IconScale,
      onPress: openCheckin,
      isLocked: !useAccess(CHECKIN_FEATURE),
    },
    {
      label: 'Recipes',
      icon: IconSoup,
      onPress: () => navigate('HerbsAndRecipes'),
    },
    {
      label: 'Podcast',
      icon: IconHeadphones,
      onPress: () => navigate('Podcast'),
    },
    { label: 'Guide', icon: IconBook, onPress: () => navigate('Guide') },
  ];

  return (
    <Card isRaised style={styles.card}>
      {shortcuts.map(({ label, icon, onPress, isLocked }) => (
        <Touchable
          key={label}
          aria-label={isLocked ? `${label}, locked` : label}
          onPress={onPress}
          style={styles.shortcut}
        >
          <View>
            <IconTile icon={icon} />
            {isLocked && (
              <View style={[styles.lock, { backgroundColor: colors.surface }]}>
                <Icon icon={IconLock} color={colors.textMuted} size={12} />
              </View>
            )}
          </View>
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 12,
    paddingHorizontal: 4,
    columnGap: 0,
  },
  shortcut: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: 6 },
  lock: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 3,
    borderRadius: radii.pill,
  },
});
