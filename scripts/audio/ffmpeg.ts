import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type Loudness = {
  integratedLufs: number;
  truePeakDbtp: number;
};

export type FfmpegOutput = {
  stdout: Buffer;
  stderr: string;
};

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const LOUDNESS_SUMMARY_PATTERN =
  /Summary:.*?I:\s+(\S+) LUFS.*?Peak:\s+(\S+) dBFS/s;

const executeFile = promisify(execFile);

/** Overwrites an existing output file. Rejects with ffmpeg's log on a non-zero exit code. */
export async function runFfmpeg(
  args: readonly string[],
): Promise<FfmpegOutput> {
  const { stdout, stderr } = await executeFile(
    'ffmpeg',
    ['-nostdin', '-hide_banner', '-nostats', '-y', ...args],
    { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES },
  );
  return { stdout, stderr: stderr.toString() };
}

export async function measureLoudness(filePath: string): Promise<Loudness> {
  // EBU R 128 integrates 400 ms blocks, so a shorter file has no loudness unless it is padded.
  const filters = 'apad=whole_dur=0.5,ebur128=peak=true:framelog=verbose';
  const { stderr } = await runFfmpeg([
    '-i',
    filePath,
    '-af',
    filters,
    '-f',
    'null',
    '-',
  ]);
  const [, integrated, truePeak] = LOUDNESS_SUMMARY_PATTERN.exec(stderr) ?? [];
  if (integrated === undefined || truePeak === undefined) {
    throw new Error(`ffmpeg printed no ebur128 summary for ${filePath}`);
  }
  return {
    integratedLufs: parseDecibels(integrated),
    truePeakDbtp: parseDecibels(truePeak),
  };
}

export async function probeDurationSec(filePath: string): Promise<number> {
  const args = [
    '-v',
    'error',
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
    filePath,
  ];
  const { stdout } = await executeFile('ffprobe', args);
  const durationSec = Number.parseFloat(stdout);
  if (Number.isNaN(durationSec)) {
    throw new Error(`ffprobe printed no duration for ${filePath}`);
  }
  return durationSec;
}

function parseDecibels(text: string): number {
  return text === '-inf' ? -Infinity : Number(text);
}
