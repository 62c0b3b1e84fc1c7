import type { ReactElement } from 'react';
import { ArtworkCard } from '../../components/ArtworkCard';
import { ChapterCover } from '../../components/illustrations/chapters/ChapterCover';
import type { GuideChapter } from '../../types/content';
import { getChapterLabel } from './chapters';

interface Props {
  chapter: GuideChapter;
}

export function ChapterCard({ chapter }: Props): ReactElement {
  return (
    <ArtworkCard
      item={chapter}
      artwork={<ChapterCover chapterId={chapter.id} />}
      overline={getChapterLabel(chapter)}
      detail={chapter.body}
    />
  );
}
