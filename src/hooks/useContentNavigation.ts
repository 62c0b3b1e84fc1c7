import { StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { canAccess, CHECKIN_FEATURE, type Lockable } from '../domain/access';
import { useAppSelector } from '../store/hooks';
import { selectLifetimeUnlocked } from '../store/selectors/profile';
import type { ContentItem, Wisdom } from '../types/content';
import type { Destination } from '../types/routes';
import { useAppNavigation } from './useAppNavigation';

/** A wisdom line has no screen of its own. */
export type OpenableItem = Exclude<ContentItem, Wisdom>;

export function getContentDestination(item: OpenableItem): Destination {
  switch (item.type) {
    case 'technique':
      return { name: 'BreathPlayer', params: { techniqueId: item.id } };
    case 'meditation':
    case 'episode':
      return { name: 'TrackPlayer', params: { trackId: item.id } };
    case 'recipe':
      return { name: 'Recipe', params: { recipeId: item.id } };
    case 'herb':
      return { name: 'Herb', params: { herbId: item.id } };
    case 'seasonPractice':
      return { name: 'SeasonPractice', params: { practiceId: item.id } };
    case 'guideChapter':
      return { name: 'GuideChapter', params: { chapterId: item.id } };
    case 'soundscape':
      return {
        name: 'Tabs',
        params: {
          screen: 'Practice',
          params: { section: 'timer', soundscapeId: item.id },
        },
      };
  }
}

interface ContentNavigation {
  openContent(item: OpenableItem): void;
  openCheckin(): void;
}

/** Opens content, or Unlock when the user cannot access it. */
export function useContentNavigation(): ContentNavigation {
  const navigation = useAppNavigation();
  const lifetimeUnlocked = useAppSelector(selectLifetimeUnlocked);

  return useMemo(() => {
    function openDestination(
      lockable: Lockable,
      destination: Destination,
    ): void {
      if (!canAccess(lockable, lifetimeUnlocked)) {
        navigation.navigate('Unlock', { destination });
      } else if (destination.name === 'Tabs') {
        navigation.popTo('Tabs', destination.params);
      } else if (navigation.isFocused()) {
        // The focus check drops the second press of a double tap.
        navigation.dispatch(
          StackActions.push(destination.name, destination.params),
        );
      }
    }
    return {
      openContent: item => openDestination(item, getContentDestination(item)),
      openCheckin: () =>
        openDestination(CHECKIN_FEATURE, {
          name: 'Checkin',
          params: undefined,
        }),
    };
  }, [navigation, lifetimeUnlocked]);
}
