import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { GradientCard } from '../../components/GradientCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/format';
import { onDarkColors } from '../../theme/colors';
import { ChapterCard } from './ChapterCard';
import { CHAPTERS } from './chapters';
import { SourcesLink } from './SourcesLink';

const PARTS = [
  {
    title: 'Foundations',
    chapters: CHAPTERS.filter(chapter => !chapter.locked),
  },
  {
    title: 'The extended guide',
    chapters: CHAPTERS.filter(chapter => chapter.locked),
  },
];

export function GuideScreen(): ReactElement {
  return (
    <StackScreen title="Guide">
      <GradientCard overline="A guide to Ayurveda">
        <AppText variant="question" color={onDarkColors.text}>
          The ideas behind your day
        </AppText>
        <AppText color={onDarkColors.textSecondary}>
          Read in order or dip in. Each chapter takes a few minutes.
        </AppText>
      </GradientCard>

      {PARTS.map(({ title, chapters }) => (
        <Section
          key={title}
          title={title}
          accessory={
            <AppText variant="detail">
              {formatCount(chapters.length, 'chapter')}
            </AppText>
          }
        >
          {chapters.map(chapter => (
            <ChapterCard key={chapter.id} chapter={chapter} />
          ))}
        </Section>
      ))}
      <SourcesLink />
    </StackScreen>
  );
}
