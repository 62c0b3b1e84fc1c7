import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import type { ReactElement } from 'react';
import { Scene } from '../../components/illustrations/scenes/Scene';
import { useAccess } from '../../hooks/useAccess';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { useAppDispatch } from '../../store/hooks';
import { previewSoundscape } from '../../store/thunks/previewSoundscape';
import { stopSoundscapePreview } from '../../store/thunks/timer';
import type { Soundscape } from '../../types/content';
import type { IconComponent } from '../../types/icon';
import { SoundTile } from './SoundTile';

interface Props {
  soundscape: Soundscape;
  isSelected: boolean;
  isPreviewing: boolean;
  onSelect(): void;
}

export function SoundscapeOption({
  soundscape,
  isSelected,
  isPreviewing,
  onSelect,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { openContent } = useContentNavigation();
  const isAccessible = useAccess(soundscape);

  function handlePress(): void {
    if (!isAccessible) {
      openContent(soundscape);
    } else if (isPreviewing) {
      dispatch(stopSoundscapePreview());
    } else {
      onSelect();
      dispatch(previewSoundscape(soundscape.id));
    }
  }

  function getBadgeIcon(): IconComponent | null {
    if (!isAccessible) {
      return IconLock;
    }
    if (isPreviewing) {
      return IconVolume;
    }
    return isSelected ? IconCheck : null;
  }

  return (
    <SoundTile
      title={soundscape.title}
      hint={isAccessible ? soundscape.body : 'Locked. Part of Sandhya Lifetime'}
      columnSpan={1}
      isSelected={isSelected}
      badgeIcon={getBadgeIcon()}
      onPress={handlePress}
    >
      <Scene sceneId={soundscape.id} />
    </SoundTile>
  );
}
