import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItem } from '../../catalog/queries';
import { AccessGate } from '../../components/AccessGate';
import { ChapterCover } from '../../components/illustrations/chapters/ChapterCover';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { formatMinutes } from '../../domain/format';
import { onDarkColors } from '../../theme/colors';
import type { ScreenProps } from '../../types/routes';
import { ChapterBlock } from './ChapterBlock';
import { findNextChapter, getChapterLabel } from './chapters';
import { NextChapterCard } from './NextChapterCard';
import { SourcesLink } from './SourcesLink';

export function GuideChapterScreen({
  route,
}: ScreenProps<'GuideChapter'>): ReactElement {
  const chapter = getItem('guideChapter', route.params.chapterId);
  const nextChapter = findNextChapter(chapter);
  return (
    <AccessGate item={chapter}>
      <DetailScreen
        renderArtwork={topInsetRatio => (
          <ChapterCover chapterId={chapter.id} topInsetRatio={topInsetRatio} />
        )}
        backdrop="dark"
        overline={`${getChapterLabel(chapter)} · ${formatMinutes(chapter.durationSec)} read`}
        title={chapter.title}
        summary={chapter.body}
      >
        <View style={styles.divider} />
        {chapter.blocks.map((block, index) => (
          <ChapterBlock key={index} block={block} />
        ))}
        {nextChapter && <NextChapterCard chapter={nextChapter} />}
        <SourcesLink />
      </DetailScreen>
    </AccessGate>
  );
}

const styles = StyleSheet.create({
  divider: {
    width: 44,
    height: 3,
    borderRadius: 2,
    backgroundColor: onDarkColors.accent,
  },
});
