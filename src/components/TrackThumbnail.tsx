import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/layout';
import type { Track } from '../types/content';
import { Scene } from './illustrations/scenes/Scene';

interface Props {
  track: Track;
  size: number;
}

export function TrackThumbnail({ track, size }: Props): ReactElement {
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <Scene sceneId={track.scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.iconTile, overflow: 'hidden' },
});
