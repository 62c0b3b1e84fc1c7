import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import type { ReactElement, ReactNode } from 'react';
import { getDoshaName, listItems } from '../../catalog/queries';
import { DoshaChip } from '../../components/DoshaChip';
import { LinkCard } from '../../components/LinkCard';
import { MeditationCard } from '../../components/MeditationCard';
import { Section } from '../../components/Section';
import { groupMeditations } from '../../domain/meditationGroups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectPickRequest } from '../../store/selectors/picks';
import type { TimeOfDay } from '../../types/ayurveda';
import type { Meditation } from '../../types/content';
import { DownloadsLink } from './DownloadsLink';
import { TrackCard } from './TrackCard';
import { useIncrementalCount } from './useIncrementalCount';
import { VoiceNote } from './VoiceNote';

const TITLES: Record<TimeOfDay, string> = {
  morning: 'For this morning',
  midday: 'For the middle of the day',
  night: 'For tonight',
};

/** Mounting every illustrated card at once would delay the first frame. */
const CARD_BATCH_SIZE = 3;

export function GuidedList(): ReactElement {
  const navigation = useAppNavigation();
  const request = useAppSelector(selectPickRequest);
  const { dosha, timeOfDay } = request;
  const { suitedNow, otherTimes, otherDoshas } = groupMeditations(
    listItems('meditation'),
    request,
  );
  const meditations = [...suitedNow, ...otherTimes, ...otherDoshas];
  const mountedCount = useIncrementalCount(meditations.length, CARD_BATCH_SIZE);

  function renderCard(meditation: Meditation): ReactElement {
    return meditation === meditations[0] ? (
      <MeditationCard
        key={meditation.id}
        meditation={meditation}
        detail={meditation.subtitle}
      />
    ) : (
      <TrackCard key={meditation.id} track={meditation} />
    );
  }

  function renderGroup(
    group: Meditation[],
    title: string,
    accessory?: ReactNode,
  ): ReactNode {
    const cards = group
      .filter(meditation => meditations.indexOf(meditation) < mountedCount)
      .map(renderCard);
    return (
      cards.length > 0 && (
        <Section title={title} accessory={accessory}>
          {cards}
        </Section>
      )
    );
  }

  return (
    <>
      {renderGroup(
        suitedNow,
        TITLES[timeOfDay],
        dosha && <DoshaChip dosha={dosha} />,
      )}
      {renderGroup(
        otherTimes,
        dosha ? `More for ${getDoshaName(dosha)}` : 'For other times of day',
      )}
      {renderGroup(otherDoshas, 'For the other doshas')}
      {mountedCount === meditations.length && (
        <Section title="More to hear">
          <LinkCard
            icon={IconHeadphones}
            title="Podcast"
            detail="The elements behind each dosha"
            onPress={() => navigation.navigate('Podcast')}
          />
          <DownloadsLink />
          <VoiceNote />
        </Section>
      )}
    </>
  );
}
