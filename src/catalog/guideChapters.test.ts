import * as v from 'valibot';
import guideChapterData from './data/guideChapters.json';
import { guideChapterSchema } from './schema/guideChapter';
import type { GuideChapter } from '../types/content';

const WORDS_PER_MINUTE = 200;

const chapters = guideChapterData as GuideChapter[];

function getProseTexts(block: GuideChapter['blocks'][number]) {
  switch (block.kind) {
    case 'heading':
    case 'paragraph':
      return [block.text];
    case 'list':
      return block.items;
    case 'callout':
      return [block.title, block.text];
    case 'diagram':
    case 'contentLink':
    case 'screenLink':
      return [];
  }
}

function countWords(chapter: GuideChapter) {
  return chapter.blocks.flatMap(getProseTexts).join(' ').split(/\s+/).length;
}

describe('guide chapters', () => {
  it('has 4 free chapters followed by 8 locked chapters', () => {
    expect(chapters.map(chapter => chapter.locked)).toEqual([
      ...Array<boolean>(4).fill(false),
      ...Array<boolean>(8).fill(true),
    ]);
  });

  it('uses each diagram once', () => {
    const diagrams = chapters
      .flatMap(chapter => chapter.blocks)
      .filter(block => block.kind === 'diagram')
      .map(block => block.diagram);

    expect(diagrams).toEqual([
      'elements',
      'doshaClock',
      'seasonalCycle',
      'sixTastes',
    ]);
  });
});

describe.each(chapters)('$id', chapter => {
  it('matches the schema', () => {
    expect(v.safeParse(guideChapterSchema, chapter).issues).toBeUndefined();
  });

  it('has 600 to 1,000 words', () => {
    const wordCount = countWords(chapter);

    expect(wordCount).toBeGreaterThanOrEqual(600);
    expect(wordCount).toBeLessThanOrEqual(1000);
  });

  it('has a durationSec that matches its word count', () => {
    expect(chapter.durationSec).toBe(
      Math.round((countWords(chapter) * 60) / WORDS_PER_MINUTE),
    );
  });

  it('has a title of at most 28 characters', () => {
    expect(chapter.title.length).toBeLessThanOrEqual(28);
  });

  it('has a body of at most 60 characters', () => {
    expect(chapter.body.length).toBeLessThanOrEqual(60);
  });
});
