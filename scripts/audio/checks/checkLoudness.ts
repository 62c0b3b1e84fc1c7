import { measureLoudness } from '../ffmpeg';
import { createToleranceLimit, type Measurement } from './measurement';

const LOUDNESS_TOLERANCE_LU = 1;
const MAX_TRUE_PEAK_DBTP = -1;

export async function checkLoudness(
  subject: string,
  filePath: string,
  targetLufs: number,
): Promise<Measurement[]> {
  const { integratedLufs, truePeakDbtp } = await measureLoudness(filePath);
  return [
    {
      subject,
      metric: 'loudness (LUFS)',
      value: integratedLufs,
      limit: createToleranceLimit(targetLufs, LOUDNESS_TOLERANCE_LU),
    },
    {
      subject,
      metric: 'true peak (dBTP)',
      value: truePeakDbtp,
      limit: { max: MAX_TRUE_PEAK_DBTP },
    },
  ];
}
