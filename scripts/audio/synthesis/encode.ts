import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { measureLoudness, runFfmpeg } from '../ffmpeg';
import { SAMPLE_RATE_HZ, type StereoSignal } from '../signal';
import { applyFades } from './envelopes';

// AAC encodes an abrupt start or end as a broadband click, audible at a loop's seam.
const EDGE_FADES = { fadeInSec: 0.005, fadeOutSec: 0.005 };

const RAW_INPUT_ARGS = `-f f32le -ar ${SAMPLE_RATE_HZ} -ac 2`.split(' ');
const AAC_OUTPUT_ARGS = [
  '-c:a aac -b:a 112k -movflags +faststart',
  // On tonal sounds, ffmpeg 5.1's default coder and TNS add clicks near -18 dBFS.
  '-aac_coder fast -aac_tns 0',
  // Omits the encoder version from the file.
  '-bitexact',
].flatMap(options => options.split(' '));

export async function encodeSound(
  sound: StereoSignal,
  targetLufs: number,
  outputPath: string,
): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sandhya-'));
  const rawPath = path.join(temporaryDirectory, 'sound.raw');
  const wavPath = path.join(temporaryDirectory, 'sound.wav');
  try {
    await writeFile(rawPath, interleaveChannels(applyFades(sound, EDGE_FADES)));
    await runFfmpeg([...RAW_INPUT_ARGS, '-i', rawPath, '-c', 'copy', wavPath]);
    const { integratedLufs } = await measureLoudness(wavPath);
    const gainArgs = ['-af', `volume=${targetLufs - integratedLufs}dB`];
    await runFfmpeg([
      '-i',
      wavPath,
      ...gainArgs,
      ...AAC_OUTPUT_ARGS,
      outputPath,
    ]);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

export async function encodeSilence(
  durationSec: number,
  outputPath: string,
): Promise<void> {
  const source = `anullsrc=sample_rate=${SAMPLE_RATE_HZ}:duration=${durationSec}`;
  await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    source,
    ...AAC_OUTPUT_ARGS,
    outputPath,
  ]);
}

function interleaveChannels(sound: StereoSignal): Float32Array {
  const interleaved = new Float32Array(sound[0].length * sound.length);
  sound.forEach((channel, channelIndex) => {
    channel.forEach((sample, index) => {
      interleaved[index * sound.length + channelIndex] = sample;
    });
  });
  return interleaved;
}
