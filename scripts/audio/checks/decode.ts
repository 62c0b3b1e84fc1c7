import { runFfmpeg } from '../ffmpeg';
import { SAMPLE_RATE_HZ, type Signal, type StereoSignal } from '../signal';

const RAW_OUTPUT_ARGS = `-f f32le -ar ${SAMPLE_RATE_HZ} -ac 2 -`.split(' ');
const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;
const FRAME_BYTES = 2 * SAMPLE_BYTES;

export async function decodeAudio(filePath: string): Promise<StereoSignal> {
  const { stdout } = await runFfmpeg(['-i', filePath, ...RAW_OUTPUT_ARGS]);
  return [readChannel(stdout, 0), readChannel(stdout, 1)];
}

function readChannel(interleaved: Buffer, channelIndex: number): Signal {
  return new Float32Array(interleaved.length / FRAME_BYTES).map((_, index) =>
    interleaved.readFloatLE(index * FRAME_BYTES + channelIndex * SAMPLE_BYTES),
  );
}
