import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';

export function VoiceNote(): ReactElement {
  return (
    <AppText variant="caption" align="center">
      Read by a synthesised voice.
    </AppText>
  );
}
