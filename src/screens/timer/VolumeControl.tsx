import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../components/player/Slider';
import { useServices } from '../../services/Services';
import { setLoopVolume } from '../../store/audio/timerAudio';
import { onDarkColors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { useTimerSettings } from './useTimerSettings';

export function VolumeControl(): ReactElement {
  const { audioPlayer } = useServices();
  const { settings, changeSettings } = useTimerSettings();
  return (
    <View style={styles.panel}>
      <Slider
        label="Soundscape volume"
        fraction={settings.volume}
        valueText={`${Math.round(settings.volume * 100)}%`}
        step={0.1}
        onDrag={volume => setLoopVolume(audioPlayer, volume)}
        onCommit={volume => {
          setLoopVolume(audioPlayer, volume);
          changeSettings({ volume });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: 268,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: onDarkColors.backdrop,
  },
});
