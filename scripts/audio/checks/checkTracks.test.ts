import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { measureLoudness, probeDurationSec } from '../ffmpeg';
import { checkTracks } from './checkTracks';
import { isWithinLimit } from './measurement';

jest.mock('../ffmpeg');

const TRACK = { audioPath: 'track.m4a', audioBytes: 100, durationSec: 300 };

let mediaDirectory: string;

function writeMediaFile(fileName: string, byteCount: number) {
  const filePath = path.join(mediaDirectory, fileName);
  writeFileSync(filePath, '');
  truncateSync(filePath, byteCount);
}

async function getFailedMetrics(track = TRACK) {
  const measurements = await checkTracks([track], mediaDirectory);
  return measurements
    .filter(measurement => !isWithinLimit(measurement))
    .map(({ metric }) => metric);
}

beforeEach(() => {
  mediaDirectory = mkdtempSync(path.join(tmpdir(), 'sandhya-'));
  writeMediaFile('track.m4a', 100);
  jest.mocked(probeDurationSec).mockResolvedValue(300.4);
  jest
    .mocked(measureLoudness)
    .mockResolvedValue({ integratedLufs: -19, truePeakDbtp: -2 });
});

afterEach(() => {
  rmSync(mediaDirectory, { recursive: true });
});

describe('checkTracks', () => {
  it('passes a file that matches its catalog entry', async () => {
    expect(await getFailedMetrics()).toEqual([]);
  });

  it.each([
    ['files found', { audioPath: 'missing.m4a' }],
    ['size (bytes)', { audioBytes: 101 }],
    ['duration (s)', { durationSec: 302 }],
  ])('fails %s for a catalog entry with %j', async (metric, override) => {
    expect(await getFailedMetrics({ ...TRACK, ...override })).toEqual([metric]);
  });

  it.each([
    ['loudness (LUFS)', { integratedLufs: -20.1, truePeakDbtp: -2 }],
    ['true peak (dBTP)', { integratedLufs: -19, truePeakDbtp: -0.9 }],
  ])('fails %s for a file that measures %j', async (metric, loudness) => {
    jest.mocked(measureLoudness).mockResolvedValue(loudness);

    expect(await getFailedMetrics()).toEqual([metric]);
  });

  it('fails when the media directory exceeds 40 MB', async () => {
    writeMediaFile('unlisted.m4a', 40_000_000);

    expect(await getFailedMetrics()).toEqual(['total size (bytes)']);
  });
});
