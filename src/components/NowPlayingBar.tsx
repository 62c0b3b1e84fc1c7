import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { LinkCard } from './LinkCard';

interface Props {
  trackId: string;
}

export function NowPlayingBar({ trackId }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon={IconHeadphones}
      title="Now playing"
      onPress={() => navigation.navigate('TrackPlayer', { trackId })}
    />
  );
}
