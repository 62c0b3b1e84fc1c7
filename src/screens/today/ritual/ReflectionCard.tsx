import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeOfDay } from '../../../store/selectors/calendar';
import { radii } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { getEntryPrompt } from '../../journal/entryTypes';
import { RitualCard } from './RitualCard';

export function ReflectionCard(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { date, reflection } = useAppSelector(state => state.ritual);
  const isNight = useAppSelector(selectTimeOfDay) === 'night';

  function openEditor(): void {
    navigation.navigate(
      'JournalEditor',
      reflection
        ? { entry: reflection }
        : { type: 'reflection', localDate: date },
    );
  }

  return (
    <RitualCard
      moment="night"
      detail={getEntryPrompt('reflection', date)}
      isDone={reflection !== null}
      onPress={openEditor}
    >
      {isNight && reflection === null && (
        <Touchable
          onPress={openEditor}
          style={[
            styles.button,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <AppText color={colors.textMuted} style={styles.label}>
            Write a few lines
          </AppText>
          <Icon icon={IconPencil} color={colors.primary} size={18} />
        </Touchable>
      )}
    </RitualCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.iconTile,
    paddingHorizontal: 12,
    paddingVertical: 11,
  },
  label: { flex: 1 },
});
