import { getTranscript, parseVoiceScript } from './voiceScript';

describe('parseVoiceScript', () => {
  it('splits a paragraph into sentences', () => {
    expect(parseVoiceScript('Sit down. Are you warm? Good!')).toEqual([
      [
        { text: 'Sit down.', pauseSec: null },
        { text: 'Are you warm?', pauseSec: null },
        { text: 'Good!', pauseSec: null },
      ],
    ]);
  });

  it('starts a paragraph after a blank line', () => {
    expect(parseVoiceScript('Breathe in.\n\nBreathe out.\n')).toEqual([
      [{ text: 'Breathe in.', pauseSec: null }],
      [{ text: 'Breathe out.', pauseSec: null }],
    ]);
  });

  it('accepts CRLF line endings', () => {
    expect(parseVoiceScript('Breathe in.\r\n\r\nBreathe out.\r\n')).toEqual([
      [{ text: 'Breathe in.', pauseSec: null }],
      [{ text: 'Breathe out.', pauseSec: null }],
    ]);
  });

  it('joins a sentence that wraps across lines', () => {
    expect(parseVoiceScript('Lower\nyour eyes.')).toEqual([
      [{ text: 'Lower your eyes.', pauseSec: null }],
    ]);
  });

  it('assigns a pause marker to the preceding sentence', () => {
    expect(parseVoiceScript('Rest. [pause 30] Begin again.')).toEqual([
      [
        { text: 'Rest.', pauseSec: 30 },
        { text: 'Begin again.', pauseSec: null },
      ],
    ]);
  });

  it('accepts a fractional pause', () => {
    expect(parseVoiceScript('Rest. [pause 1.5]')).toEqual([
      [{ text: 'Rest.', pauseSec: 1.5 }],
    ]);
  });

  it.each([
    ['a marker without a preceding sentence', '[pause 5] Rest.'],
    ['a marker inside a sentence', 'Breathe in, [pause 5] and out.'],
    ['two consecutive markers', 'Rest. [pause 5] [pause 5]'],
    ['a marker without seconds', 'Rest. [pause]'],
    ['a negative pause', 'Rest. [pause -5]'],
    ['an unknown marker', 'Rest. [bell 5]'],
    ['a sentence without closing punctuation', 'Rest'],
  ])('rejects %s', (_description, source) => {
    expect(() => parseVoiceScript(source)).toThrow('Expected a sentence');
  });

  it.each([
    ['’', 'Don’t hurry.'],
    ['4', 'Count to 4.'],
    ['"', 'Say "so" silently.'],
    ['\\', 'Breathe in\\out.'],
  ])('rejects the character %s', (character, source) => {
    expect(() => parseVoiceScript(source)).toThrow(
      `Unsupported character "${character}" in "${source}"`,
    );
  });

  it('rejects an empty script', () => {
    expect(() => parseVoiceScript(' \n')).toThrow('The voice script is empty');
  });
});

describe('getTranscript', () => {
  it('returns the text of each paragraph without pause markers', () => {
    const paragraphs = parseVoiceScript('Sit. [pause 5] Rest.\n\nStand up.');

    expect(getTranscript(paragraphs)).toEqual(['Sit. Rest.', 'Stand up.']);
  });
});
