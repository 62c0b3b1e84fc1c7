import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Track } from '../../../src/types/content';
import { synthesizeSpeech } from './festival';
import { masterSpeech } from './mastering';
import { getMediaPath } from './paths';
import { listUtterances, type DefaultPauses } from './utterances';
import type { Paragraph } from './voiceScript';

const DEFAULT_PAUSES: Record<Track['type'], DefaultPauses> = {
  meditation: { afterSentenceSec: 2, afterParagraphSec: 6 },
  episode: { afterSentenceSec: 0.5, afterParagraphSec: 1.5 },
};

/** Writes the track's file in media/, and replaces an existing one. */
export async function renderTrack(
  track: Track,
  paragraphs: Paragraph[],
): Promise<void> {
  const utterances = listUtterances(paragraphs, DEFAULT_PAUSES[track.type]);
  const mediaPath = getMediaPath(track);
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'sandhya-voice-'));
  try {
    const pcm = await synthesizeSpeech(utterances, tempDirectory);
    const m4aPath = await masterSpeech(pcm, tempDirectory);
    await mkdir(path.dirname(mediaPath), { recursive: true });
    await copyFile(m4aPath, mediaPath);
  } finally {
    await rm(tempDirectory, { recursive: true });
  }
}
