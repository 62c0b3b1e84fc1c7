import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Utterance } from './utterances';

/** The native sample rate of the cmu_us_slt_arctic_hts voice. */
export const SAMPLE_RATE_HZ = 32000;

const BYTES_PER_SAMPLE = 2;
const LEADING_SILENCE_SEC = 1;
const VOICE_SETUP_PATH = path.join(__dirname, 'voiceSetup.scm');

const executeFile = promisify(execFile);

/** Returns the utterances and their pauses as signed 16-bit mono PCM. */
export async function synthesizeSpeech(
  utterances: Utterance[],
  tempDirectory: string,
): Promise<Buffer> {
  const getPcmPath = (index: number): string =>
    path.join(tempDirectory, `utterance-${index}.raw`);

  // parseVoiceScript rejects double quotes and backslashes, so text needs no escaping.
  const commands = utterances.map(
    ({ text }, index) =>
      `(utt.save.wave (utt.synth (Utterance Text "${text}")) "${getPcmPath(index)}" 'raw)`,
  );
  const commandsPath = path.join(tempDirectory, 'commands.scm');
  await writeFile(commandsPath, commands.join('\n'));
  await executeFile('festival', ['--batch', VOICE_SETUP_PATH, commandsPath]);

  const chunks = [createSilence(LEADING_SILENCE_SEC)];
  for (const [index, { pauseSec }] of utterances.entries()) {
    chunks.push(await readFile(getPcmPath(index)), createSilence(pauseSec));
  }
  return Buffer.concat(chunks);
}

function createSilence(durationSec: number): Buffer {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  return Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
}
