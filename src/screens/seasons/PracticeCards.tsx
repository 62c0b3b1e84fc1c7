import type { ReactElement } from 'react';
import { LinkCard } from '../../components/LinkCard';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import type { SeasonPractice } from '../../types/content';
import { PRACTICE_ICONS } from './practiceIcons';

interface Props {
  practices: readonly SeasonPractice[];
}

export function PracticeCards({ practices }: Props): ReactElement {
  const { openContent } = useContentNavigation();
  return (
    <>
      {practices.map(practice => (
        <LinkCard
          key={practice.id}
          icon={PRACTICE_ICONS[practice.category]}
          title={practice.title}
          detail={practice.subtitle}
          onPress={() => openContent(practice)}
        />
      ))}
    </>
  );
}
