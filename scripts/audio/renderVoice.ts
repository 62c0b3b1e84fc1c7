// Usage: npm run audio:render-voice [-- <track id> ...]
import { readFile, stat } from 'node:fs/promises';
import { listItems } from '../../src/catalog/queries';
import type { Track } from '../../src/types/content';
import { probeDurationSec } from './ffmpeg';
import { getMediaPath, getScriptPath } from './voice/paths';
import { isRecording } from './voice/recording';
import { renderTrack } from './voice/renderTrack';
import { writeTrackCatalog } from './voice/trackCatalog';
import {
  getTranscript,
  parseVoiceScript,
  type Paragraph,
} from './voice/voiceScript';

type RenderJob = {
  track: Track;
  paragraphs: Paragraph[];
};

const MAX_PARALLEL_JOBS = 2;

/** Returns every track when `trackIds` is empty. */
function selectTracks(trackIds: string[]): Track[] {
  const tracks = [...listItems('meditation'), ...listItems('episode')];
  if (trackIds.length === 0) {
    return tracks;
  }
  const unknownIds = trackIds.filter(
    id => !tracks.some(track => track.id === id),
  );
  if (unknownIds.length > 0) {
    throw new RangeError(`Unknown track ids: ${unknownIds.join(', ')}`);
  }
  return tracks.filter(track => trackIds.includes(track.id));
}

async function createJob(track: Track): Promise<RenderJob> {
  const scriptPath = getScriptPath(track);
  const source = await readFile(scriptPath, 'utf8');
  try {
    return { track, paragraphs: parseVoiceScript(source) };
  } catch (cause) {
    throw new Error(`Invalid voice script ${scriptPath}`, { cause });
  }
}

/** Returns the track with the duration and size of its file, and the transcript of its script. */
async function runJob({ track, paragraphs }: RenderJob): Promise<Track> {
  const mediaPath = getMediaPath(track);
  if (await isRecording(mediaPath)) {
    console.log(`Keeping the recording ${track.audioPath}`);
  } else {
    console.log(`Rendering ${track.audioPath}`);
    await renderTrack(track, paragraphs);
  }
  return {
    ...track,
    durationSec: Math.round(await probeDurationSec(mediaPath)),
    audioBytes: (await stat(mediaPath)).size,
    transcript: getTranscript(paragraphs),
  };
}

async function renderVoice(trackIds: string[]): Promise<void> {
  // Parse every script first, so that a syntax error changes no file.
  const pendingJobs = await Promise.all(selectTracks(trackIds).map(createJob));
  const updatedTracks: Track[] = [];
  while (pendingJobs.length > 0) {
    const batch = pendingJobs.splice(0, MAX_PARALLEL_JOBS);
    updatedTracks.push(...(await Promise.all(batch.map(runJob))));
  }
  await writeTrackCatalog('meditation', updatedTracks);
  await writeTrackCatalog('episode', updatedTracks);
  console.table(updatedTracks, ['id', 'durationSec', 'audioBytes']);
}

renderVoice(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
