import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { Track } from '../../../types/content';
import { VoiceNote } from '../VoiceNote';

interface Props {
  track: Track;
  onClose(): void;
}

export function TranscriptSheet({ track, onClose }: Props): ReactElement {
  const { horizontalPadding } = useScreenLayout();
  return (
    <BottomSheet isVisible title="Transcript" onClose={onClose}>
      <View style={[styles.closeButton, { right: horizontalPadding }]}>
        <IconButton icon={IconX} label="Close transcript" onPress={onClose} />
      </View>
      <Notice title={track.title} lines={[track.body]} />
      {track.transcript.map((paragraph, index) => (
        <AppText key={index} variant="reading">
          {paragraph}
        </AppText>
      ))}
      <VoiceNote />
      <Button label="Back to the player" variant="text" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 14 },
});
