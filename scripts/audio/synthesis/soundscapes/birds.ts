import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import { createSilence, type Signal, type StereoSignal } from '../../signal';
import { addEvent } from '../mix';
import type { Random } from '../random';
import { createSweep } from '../tones';

type Note = { signal: Signal; offsetSec: number; gain: number };

const CALL_TYPES = [
  { createNotes: createPhrase, callCount: 9, maxGain: 1 },
  { createNotes: createTrill, callCount: 5, maxGain: 0.7 },
  { createNotes: createDoveCall, callCount: 3, maxGain: 0.5 },
];

export function synthesizeBirds(random: Random): StereoSignal {
  const birds = createSilence(SOUNDSCAPE_LOOP_SEC);
  for (const { createNotes, callCount, maxGain } of CALL_TYPES) {
    const intervalSec = SOUNDSCAPE_LOOP_SEC / callCount;
    for (let index = 0; index < callCount; index++) {
      const callStartSec = (index + random.drawUniform(0.1, 0.7)) * intervalSec;
      const callGain = maxGain * random.drawUniform(0.5, 1);
      const pan = random.drawUniform(-0.8, 0.8);
      for (const { signal, offsetSec, gain } of createNotes(random)) {
        addEvent(birds, signal, {
          startSec: callStartSec + offsetSec,
          gain: callGain * gain,
          pan,
        });
      }
    }
  }
  return birds;
}

function createPhrase(random: Random): Note[] {
  return Array.from({ length: random.drawInteger(4, 7) }, (_, index) => ({
    signal: createSweep({
      startHz: random.drawUniform(2200, 3400),
      endHz: random.drawUniform(2200, 3400),
      durationSec: random.drawUniform(0.16, 0.28),
    }),
    offsetSec: index * 0.29 + random.drawUniform(0, 0.06),
    gain: random.drawUniform(0.6, 1),
  }));
}

function createTrill(random: Random): Note[] {
  const noteCount = random.drawInteger(14, 24);
  const signal = createSweep({
    startHz: random.drawUniform(4700, 5000),
    endHz: 4200,
    durationSec: 0.045,
  });
  return Array.from({ length: noteCount }, (_, index) => ({
    signal,
    offsetSec: index * 0.065,
    gain: Math.sin((Math.PI * (index + 1)) / (noteCount + 1)),
  }));
}

function createDoveCall(random: Random): Note[] {
  return [0, 0.55, 1.3].map(offsetSec => ({
    signal: createSweep({
      startHz: random.drawUniform(580, 610),
      endHz: 540,
      durationSec: 0.5,
    }),
    offsetSec,
    gain: random.drawUniform(0.7, 1),
  }));
}
