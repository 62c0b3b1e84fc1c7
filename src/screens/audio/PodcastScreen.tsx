import type { ReactElement } from 'react';
import { listItems } from '../../catalog/queries';
import { CoverScreen } from '../../components/screen/CoverScreen';
import { Section } from '../../components/Section';
import { DownloadsLink } from './DownloadsLink';
import { TrackCard } from './TrackCard';
import { VoiceNote } from './VoiceNote';

export function PodcastScreen(): ReactElement {
  const episodes = listItems('episode');
  return (
    <CoverScreen
      title="Podcast"
      coverItems={episodes}
      headline="Three natures"
      summary="Each dosha is a pair of elements. Start with your own, or hear all three in order."
    >
      <Section title="Episodes">
        {episodes.map(episode => (
          <TrackCard key={episode.id} track={episode} />
        ))}
        <VoiceNote />
      </Section>
      <DownloadsLink />
    </CoverScreen>
  );
}
