import IconBooks from '@tabler/icons-react-native/IconBooks';
import { Fragment, type ReactElement } from 'react';
import { catalog } from '../../catalog';
import { getItem } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { Section } from '../../components/Section';
import type { Source } from '../../types/content';
import type { ScreenProps } from '../../types/routes';
import { SourceRow } from './SourceRow';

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
    <ResultScreen
      title="Sources"
      overline="Where it comes from"
      headline="Old and new"
      summary="Classical texts for the tradition, research for many herb cautions."
      icon={IconBooks}
      tone="pitta"
    >
      <Card isRaised>
        <AppText>
          Traditional uses are paraphrased. These authors have no connection
          with Sandhya, and nothing here is medical advice.
        </AppText>
      </Card>

      {groups.map(({ title, sources }) => (
        <Section key={title} title={title}>
          <Card>
            {sources.map((source, index) => (
              <Fragment key={source.id}>
                {index > 0 && <Divider />}
                <SourceRow source={source} />
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </ResultScreen>
  );
}
