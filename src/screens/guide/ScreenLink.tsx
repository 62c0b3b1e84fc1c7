import IconClock from '@tabler/icons-react-native/IconClock';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactElement } from 'react';
import { LinkCard } from '../../components/LinkCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import type { GuideChapter } from '../../types/content';

interface Props {
  link: Extract<GuideChapter['blocks'][number], { kind: 'screenLink' }>;
}

export function ScreenLink({ link }: Props): ReactElement {
  const { navigate, popTo } = useAppNavigation();
  const { openCheckin } = useContentNavigation();
  const targets = {
    quiz: { icon: IconSparkles, onPress: () => navigate('Quiz') },
    checkin: { icon: IconScale, onPress: openCheckin },
    recipes: { icon: IconSoup, onPress: () => navigate('HerbsAndRecipes') },
    seasons: {
      icon: IconLeaf,
      onPress: () => popTo('Tabs', { screen: 'Seasons' }),
    },
    journal: {
      icon: IconNotebook,
      onPress: () => popTo('Tabs', { screen: 'Journal' }),
    },
    timer: {
      icon: IconClock,
      onPress: () =>
        popTo('Tabs', { screen: 'Practice', params: { section: 'timer' } }),
    },
  };
  return (
    <LinkCard
      title={link.title}
      detail={link.detail}
      {...targets[link.screen]}
    />
  );
}
