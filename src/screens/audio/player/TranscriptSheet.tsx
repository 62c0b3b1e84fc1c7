import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Track } from '../../../types/content';
import { VoiceNote } from '../VoiceNote';

interface Props {
  track: Track;
  onClose(): void;
}

export function TranscriptSheet({ track, onClose }: Props): ReactElement {
  return (
    <BottomSheet isVisible title="Transcript" onClose={onClose}>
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
