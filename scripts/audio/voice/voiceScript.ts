export type Sentence = {
  text: string;
  /** Silence after the sentence, or null where the script has no pause marker. */
  pauseSec: number | null;
};

export type Paragraph = Sentence[];

const PARAGRAPH_SEPARATOR = /\n\s*\n/;
// Splits after a sentence or its pause marker, so that a marker stays with the sentence before it.
const SENTENCE_SEPARATOR = /(?<=[.?!\]]) (?!\[)/;
const SENTENCE_PATTERN = /^([^[\]]+[.?!])(?: \[pause (\d+(?:\.\d+)?)\])?$/;
// Festival spells out a word with a non-ASCII character, and guesses at digits and symbols.
const UNSUPPORTED_CHARACTER = /[^A-Za-z ,.;:?!'-]/u;

export function parseVoiceScript(source: string): Paragraph[] {
  if (source.trim() === '') {
    throw new SyntaxError('The voice script is empty');
  }
  return source.trim().split(PARAGRAPH_SEPARATOR).map(parseParagraph);
}

/** Returns the spoken text, one string per paragraph. */
export function getTranscript(paragraphs: Paragraph[]): string[] {
  return paragraphs.map(sentences =>
    sentences.map(sentence => sentence.text).join(' '),
  );
}

function parseParagraph(source: string): Paragraph {
  const singleLine = source.trim().replace(/\s+/g, ' ');
  return singleLine.split(SENTENCE_SEPARATOR).map(parseSentence);
}

function parseSentence(source: string): Sentence {
  const [, text, pause] = SENTENCE_PATTERN.exec(source) ?? [];
  if (text === undefined) {
    throw new SyntaxError(
      `Expected a sentence ending in . ? or ! and at most one [pause <seconds>], received "${source}"`,
    );
  }
  const [character] = UNSUPPORTED_CHARACTER.exec(text) ?? [];
  if (character !== undefined) {
    throw new SyntaxError(`Unsupported character "${character}" in "${text}"`);
  }
  return { text, pauseSec: pause === undefined ? null : Number(pause) };
}
