import { existsSync } from 'node:fs';
import { runFfmpeg } from '../ffmpeg';

/** The metadata entry in every file that the renderer writes. */
export const SYNTHESIS_TAG = 'comment=Voice synthesised with Festival';

/** A file without SYNTHESIS_TAG cannot be regenerated, so it counts as a recording. */
export async function isRecording(filePath: string): Promise<boolean> {
  if (!existsSync(filePath)) {
    return false;
  }
  const { stdout } = await runFfmpeg(['-i', filePath, '-f', 'ffmetadata', '-']);
  return !stdout.includes(SYNTHESIS_TAG);
}
