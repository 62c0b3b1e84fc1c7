import { listItems } from '../../catalog/queries';
import type { GuideChapter } from '../../types/content';

/** In reading order. */
export const CHAPTERS = listItems('guideChapter');

/** "Chapter 3". */
export function getChapterLabel(chapter: GuideChapter): string {
  return `Chapter ${CHAPTERS.indexOf(chapter) + 1}`;
}

export function findNextChapter(
  chapter: GuideChapter,
): GuideChapter | undefined {
  return CHAPTERS[CHAPTERS.indexOf(chapter) + 1];
}
