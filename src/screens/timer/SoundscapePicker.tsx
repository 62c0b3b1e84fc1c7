import { useFocusEffect } from '@react-navigation/native';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listItems } from '../../catalog/queries';
import { GradientFill } from '../../components/GradientFill';
import { IconLabel } from '../../components/IconLabel';
import { LotusMark } from '../../components/illustrations/LotusMark';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSoundscapeId } from '../../store/selectors/timer';
import { stopSoundscapePreview } from '../../store/thunks/timer';
import { getSoundscapeTitle } from '../../store/audio/timerAudio';
import { gradients } from '../../theme/colors';
import type { TimerSettings } from '../../types/records';
import { SoundscapeOption } from './SoundscapeOption';
import { SoundTile, TILE_INSET } from './SoundTile';

interface Props {
  onChange(changes: Partial<TimerSettings>): void;
}

export const SoundscapePicker = memo(({ onChange }: Props): ReactElement => {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectSoundscapeId);
  const previewId = useAppSelector(state => state.timer.previewSoundscapeId);

  useFocusEffect(
    useCallback(() => () => dispatch(stopSoundscapePreview()), [dispatch]),
  );

  function selectSilence(): void {
    dispatch(stopSoundscapePreview());
    onChange({ soundscapeId: null });
  }

  return (
    <Section
      title="Soundscape"
      accessory={
        <IconLabel
          icon={IconVolume}
          label={previewId ? 'Tap again to stop' : 'Tap one to hear it'}
        />
      }
    >
      <View role="radiogroup" aria-label="Soundscape" style={styles.grid}>
        <SoundTile
          title={getSoundscapeTitle(null)}
          hint="No soundscape"
          columnSpan={2}
          isSelected={selectedId === null}
          badgeIcon={selectedId === null ? IconCheck : null}
          onPress={selectSilence}
        >
          <GradientFill colors={gradients.quote} />
          <View>
            <LotusMark size={52} />
          </View>
        </SoundTile>
        {listItems('soundscape').map(soundscape => (
          <SoundscapeOption
            key={soundscape.id}
            soundscape={soundscape}
            isSelected={soundscape.id === selectedId}
            isPreviewing={soundscape.id === previewId}
            onSelect={() => onChange({ soundscapeId: soundscape.id })}
          />
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    marginTop: -TILE_INSET,
    marginHorizontal: -TILE_INSET,
  },
});
