import type { Paragraph } from './voiceScript';

/** One sentence to synthesise, and the silence after it. */
export type Utterance = {
  text: string;
  pauseSec: number;
};

export type DefaultPauses = {
  afterSentenceSec: number;
  afterParagraphSec: number;
};

export function listUtterances(
  paragraphs: Paragraph[],
  { afterSentenceSec, afterParagraphSec }: DefaultPauses,
): Utterance[] {
  return paragraphs.flatMap(sentences =>
    sentences.map(({ text, pauseSec }, index) => {
      const endsParagraph = index === sentences.length - 1;
      const defaultSec = endsParagraph ? afterParagraphSec : afterSentenceSec;
      return { text, pauseSec: pauseSec ?? defaultSec };
    }),
  );
}
