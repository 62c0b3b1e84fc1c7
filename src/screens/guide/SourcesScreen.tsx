import IconBooks from '@tabler/icons-react-native/IconBooks';
import type { ReactElement } from 'react';
import { catalog } from '../../catalog';
import { getItem } from '../../catalog/queries';
import { DeferredContent } from '../../components/DeferredContent';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/screen/StackScreen';
import { Section } from '../../components/Section';
import type { Source } from '../../types/content';
import type { ScreenProps } from '../../types/routes';
import { SourceCard } from './SourceCard';

interface SourceGroup {
  title: string;
  sources: Source[];
}

function groupSourcesByKind(sources: readonly Source[]): SourceGroup[] {
  return [
    {
      title: 'Classical texts',
      sources: sources.filter(source => source.kind === 'classical'),
    },
    {
      title: 'Modern safety sources',
      sources: sources.filter(source => source.kind === 'modern'),
    },
  ];
}

function groupSourcesForHerb(herbId: string): SourceGroup[] {
  const { title, sourceIds } = getItem('herb', herbId);
  return [
    {
      title: `For ${title.toLowerCase()}`,
      sources: catalog.sources.filter(({ id }) => sourceIds.includes(id)),
    },
    ...groupSourcesByKind(
      catalog.sources.filter(({ id }) => !sourceIds.includes(id)),
    ),
  ];
}

export function SourcesScreen({ route }: ScreenProps<'Sources'>): ReactElement {
  const groups = route.params
    ? groupSourcesForHerb(route.params.herbId)
    : groupSourcesByKind(catalog.sources);
  return (
    <StackScreen title="Sources">
      <Notice
        icon={IconBooks}
        title="Where this comes from"
        lines={[
          'Traditional uses are paraphrased from the classical texts, and herb cautions draw on the modern sources. Their authors have no connection with Sandhya, and nothing here is medical advice.',
        ]}
      />
      <DeferredContent>
        {groups.map(({ title, sources }) => (
          <Section key={title} title={title}>
            {sources.map(source => (
              <SourceCard key={source.id} source={source} />
            ))}
          </Section>
        ))}
      </DeferredContent>
    </StackScreen>
  );
}
