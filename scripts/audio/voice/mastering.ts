import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { measureLoudness, runFfmpeg } from '../ffmpeg';
import { SAMPLE_RATE_HZ } from './festival';
import { SYNTHESIS_TAG } from './recording';

const TARGET_LUFS = -19;

// alimiter detects sample peaks only; 4x oversampling lets it limit true peaks too.
const LIMITER_FILTER = [
  `aresample=${SAMPLE_RATE_HZ * 4}`,
  'alimiter=limit=0.75:level=false',
  `aresample=${SAMPLE_RATE_HZ}`,
].join(',');

const SOX_INPUT_FORMAT = [
  ['-t', 's16'],
  ['-r', String(SAMPLE_RATE_HZ)],
  ['-c', '1'],
].flat();

const SOX_EFFECTS = [
  ['gain', '-6'],
  ['highpass', '80'],
  ['equalizer', '3200', '1q', '-2'],
  ['treble', '-2', '7000'],
  ['reverb', '25', '60', '35', '0', '12', '-9'],
].flat();

const ENCODER_OPTIONS = [
  ['-c:a', 'aac'],
  ['-b:a', '48k'],
  // On this voice at 48 kbit/s, the RMS error is about 4 dB below the default coder's.
  ['-aac_coder', 'fast'],
  // Puts the sample index first, so that a stream starts before it has fully loaded.
  ['-movflags', '+faststart'],
  ['-metadata', SYNTHESIS_TAG],
].flat();

const executeFile = promisify(execFile);

/** Equalises, normalises and encodes `pcm`. Returns the path of an M4A file in `tempDirectory`. */
export async function masterSpeech(
  pcm: Buffer,
  tempDirectory: string,
): Promise<string> {
  const pcmPath = path.join(tempDirectory, 'speech.raw');
  const wavPath = path.join(tempDirectory, 'speech.wav');
  const m4aPath = path.join(tempDirectory, 'speech.m4a');
  await writeFile(pcmPath, pcm);
  await applyEffects(pcmPath, wavPath);
  await normalizeAndEncode(wavPath, m4aPath);
  return m4aPath;
}

async function applyEffects(pcmPath: string, wavPath: string): Promise<void> {
  const input = [...SOX_INPUT_FORMAT, pcmPath];
  const output = ['-b', '24', wavPath];
  // -R fixes SoX's random seed, so that an unchanged script renders to identical bytes.
  await executeFile('sox', ['-R', ...input, ...output, ...SOX_EFFECTS]);
}

async function normalizeAndEncode(
  wavPath: string,
  m4aPath: string,
): Promise<void> {
  const { integratedLufs } = await measureLoudness(wavPath);
  const gainDb = TARGET_LUFS - integratedLufs;
  const filters = `volume=${gainDb.toFixed(1)}dB,${LIMITER_FILTER}`;
  await runFfmpeg(['-i', wavPath, '-af', filters, ...ENCODER_OPTIONS, m4aPath]);
}
