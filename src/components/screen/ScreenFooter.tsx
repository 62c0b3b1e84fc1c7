import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useAppSelector } from '../../store/hooks';
import { selectNowPlayingTrackId } from '../../store/selectors/playback';
import { DeferredContent } from '../DeferredContent';
import { NowPlayingBar } from '../NowPlayingBar';

interface Props {
  children?: ReactNode;
  hidesNowPlaying?: boolean;
}

/** Stays below the scrolling content, clear of the home indicator. */
export function ScreenFooter({
  children,
  hidesNowPlaying = false,
}: Props): ReactElement | null {
  const { horizontalPadding, bottomInset } = useScreenLayout();
  const trackId = useAppSelector(selectNowPlayingTrackId);
  const showsNowPlaying = trackId !== null && !hidesNowPlaying;
  if (!children && !showsNowPlaying) {
    return null;
  }
  return (
    <View
      style={[
        styles.footer,
        { paddingHorizontal: horizontalPadding, paddingBottom: bottomInset },
      ]}
    >
      {showsNowPlaying && (
        <DeferredContent>
          <NowPlayingBar trackId={trackId} />
        </DeferredContent>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 10, gap: 8 } });
