import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { GradientCard } from '../../components/GradientCard';
import { DoshaClockDiagram } from '../../components/illustrations/diagrams/DoshaClockDiagram';
import { ElementsDiagram } from '../../components/illustrations/diagrams/ElementsDiagram';
import { SeasonalCycleDiagram } from '../../components/illustrations/diagrams/SeasonalCycleDiagram';
import { SixTastesDiagram } from '../../components/illustrations/diagrams/SixTastesDiagram';
import { onDarkColors } from '../../theme/colors';
import type { GuideChapter } from '../../types/content';
import { ContentLink } from './ContentLink';
import { ScreenLink } from './ScreenLink';

interface Props {
  block: GuideChapter['blocks'][number];
}

const DIAGRAMS = {
  elements: <ElementsDiagram />,
  sixTastes: <SixTastesDiagram />,
  doshaClock: <DoshaClockDiagram />,
  seasonalCycle: <SeasonalCycleDiagram />,
};

export function ChapterBlock({ block }: Props): ReactElement {
  switch (block.kind) {
    case 'heading':
      return (
        <AppText variant="question" role="heading" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <AppText variant="reading">{block.text}</AppText>;
    case 'list':
      return <BulletList items={block.items} variant="reading" />;
    case 'callout':
      return (
        <GradientCard overline={block.title}>
          <AppText variant="reading" color={onDarkColors.text}>
            {block.text}
          </AppText>
        </GradientCard>
      );
    case 'diagram':
      return (
        <Card>
          <AppText variant="bodyMedium" align="center">
            {block.caption}
          </AppText>
          {DIAGRAMS[block.diagram]}
        </Card>
      );
    case 'contentLink':
      return <ContentLink contentId={block.contentId} />;
    case 'screenLink':
      return <ScreenLink link={block} />;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, marginBottom: -8 },
});
