import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Track } from '../../../src/types/content';
import { probeDurationSec } from '../ffmpeg';
import { checkLoudness } from './checkLoudness';
import { checkTotalSize } from './checkTotalSize';
import {
  createExactLimit,
  createToleranceLimit,
  type Measurement,
} from './measurement';

type TrackFile = Pick<Track, 'audioPath' | 'audioBytes' | 'durationSec'>;

const SPEECH_LUFS = -19;
const DURATION_TOLERANCE_SEC = 1;
const MAX_TOTAL_BYTES = 40_000_000;

export async function checkTracks(
  tracks: readonly TrackFile[],
  mediaDirectory: string,
): Promise<Measurement[]> {
  const groups = await Promise.all(
    tracks.map(track => checkTrack(track, mediaDirectory)),
  );
  return [
    checkTotalSize('voice tracks', mediaDirectory, MAX_TOTAL_BYTES),
    ...groups.flat(),
  ];
}

async function checkTrack(
  { audioPath, audioBytes, durationSec }: TrackFile,
  mediaDirectory: string,
): Promise<Measurement[]> {
  const filePath = path.join(mediaDirectory, audioPath);
  if (!existsSync(filePath)) {
    return [
      {
        subject: audioPath,
        metric: 'files found',
        value: 0,
        limit: createExactLimit(1),
      },
    ];
  }
  return [
    {
      subject: audioPath,
      metric: 'size (bytes)',
      value: statSync(filePath).size,
      limit: createExactLimit(audioBytes),
    },
    {
      subject: audioPath,
      metric: 'duration (s)',
      value: await probeDurationSec(filePath),
      limit: createToleranceLimit(durationSec, DURATION_TOLERANCE_SEC),
    },
    ...(await checkLoudness(audioPath, filePath, SPEECH_LUFS)),
  ];
}
