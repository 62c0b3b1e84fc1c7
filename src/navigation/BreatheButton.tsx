import IconWind from '@tabler/icons-react-native/IconWind';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useContentNavigation } from '../hooks/useContentNavigation';
import { useAppSelector } from '../store/hooks';
import { selectDailyPicks } from '../store/selectors/picks';
import { lightTheme, onDarkColors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export const BREATHE_BUTTON_SIZE = 60;

/** Opens today's technique. */
export const BreatheButton = memo((): ReactElement => {
  const { colors, shadows } = useTheme();
  const { technique } = useAppSelector(selectDailyPicks);
  const { openContent } = useContentNavigation();
  return (
    <Touchable
      aria-label="Breathe"
      onPress={() => openContent(technique)}
      style={[
        styles.button,
        { borderColor: colors.surface, boxShadow: shadows.floating },
      ]}
    >
      <Icon icon={IconWind} color={onDarkColors.text} size={26} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: BREATHE_BUTTON_SIZE,
    height: BREATHE_BUTTON_SIZE,
    borderRadius: BREATHE_BUTTON_SIZE / 2,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.primary,
  },
});
