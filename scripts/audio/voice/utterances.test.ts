import { listUtterances } from './utterances';
import { parseVoiceScript } from './voiceScript';

const DEFAULT_PAUSES = { afterSentenceSec: 2, afterParagraphSec: 6 };

describe('listUtterances', () => {
  it('selects the default pause by position in the paragraph', () => {
    const paragraphs = parseVoiceScript('Sit. Rest.\n\nStand up.');

    expect(listUtterances(paragraphs, DEFAULT_PAUSES)).toEqual([
      { text: 'Sit.', pauseSec: 2 },
      { text: 'Rest.', pauseSec: 6 },
      { text: 'Stand up.', pauseSec: 6 },
    ]);
  });

  it.each([0, 30])('replaces the default with [pause %d]', pauseSec => {
    const paragraphs = parseVoiceScript(`Rest. [pause ${pauseSec}]`);

    expect(listUtterances(paragraphs, DEFAULT_PAUSES)).toEqual([
      { text: 'Rest.', pauseSec },
    ]);
  });
});
