import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconSunHigh from '@tabler/icons-react-native/IconSunHigh';
import IconYoga from '@tabler/icons-react-native/IconYoga';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredContent } from '../components/DeferredContent';
import { NowPlayingBar } from '../components/NowPlayingBar';
import { Scrim } from '../components/Scrim';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useAppSelector } from '../store/hooks';
import { selectNowPlayingTrackId } from '../store/selectors/playback';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import type { TabParamList } from '../types/routes';
import { BREATHE_BUTTON_SIZE, BreatheButton } from './BreatheButton';
import { TabButton } from './TabButton';
import { useTabSelection } from './useTabSelection';

/** Content fades out as it scrolls under the bar. */
const FADE_OPACITIES = [0, 0.9, 1];

export function FloatingTabBar(props: BottomTabBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { horizontalPadding, bottomInset } = useScreenLayout();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const trackId = useAppSelector(selectNowPlayingTrackId);
  const { selectedName, selectTab } = useTabSelection(props);

  function renderTab(
    name: keyof TabParamList,
    icon: IconComponent,
  ): ReactElement {
    return (
      <TabButton
        name={name}
        icon={icon}
        isSelected={name === selectedName}
        onSelect={selectTab}
      />
    );
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        {
          paddingHorizontal: horizontalPadding - 8,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <Scrim color={colors.background} opacities={FADE_OPACITIES} />
      {trackId !== null && (
        <DeferredContent>
          <NowPlayingBar trackId={trackId} />
        </DeferredContent>
      )}
      <View style={styles.barWithButton}>
        <View
          role="tablist"
          style={[
            styles.bar,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              boxShadow: shadows.floating,
            },
          ]}
        >
          {renderTab('Today', IconSunHigh)}
          {renderTab('Practice', IconYoga)}
          <View style={styles.buttonGap} />
          {renderTab('Seasons', IconLeaf)}
          {renderTab('Journal', IconNotebook)}
        </View>
        <BreatheButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  barWithButton: { paddingTop: 12, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    height: 64,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radii.hero,
  },
  buttonGap: { width: BREATHE_BUTTON_SIZE + 4 },
});
