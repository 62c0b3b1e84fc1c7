import {
  createSignal,
  createSilence,
  getSineSample,
  type StereoSignal,
} from '../signal';
import {
  applyEnvelope,
  applyFades,
  getDecayGain,
  getFadeGain,
} from './envelopes';
import { addEvent } from './mix';
import { createNoise } from './noise';
import type { Random } from './random';
import { createDecayingTone, createSweep } from './tones';

type Chime = {
  notesHz: readonly number[];
  noteIntervalSec: number;
  rt60Sec: number;
};

const NOTE_HZ = {
  C3: 130.81,
  C4: 261.63,
  G4: 392,
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  C6: 1046.5,
};

// Phone speakers roll off below about 400 Hz, so harmonics carry the pitch of low notes.
const CHIME_HARMONIC_GAINS = [1, 0.35, 0.1];
const HUM_HARMONIC_GAINS = [0.8, 1, 0.7, 0.45, 0.25, 0.15, 0.08, 0.04];

export function synthesizeInhaleCue(): StereoSignal {
  return synthesizeChime({
    notesHz: [NOTE_HZ.C5, NOTE_HZ.E5, NOTE_HZ.G5],
    noteIntervalSec: 0.16,
    rt60Sec: 1.1,
  });
}

export function synthesizeHoldCue(): StereoSignal {
  return synthesizeChime({
    notesHz: [NOTE_HZ.C6],
    noteIntervalSec: 0,
    rt60Sec: 0.8,
  });
}

export function synthesizeExhaleCue(): StereoSignal {
  return synthesizeChime({
    notesHz: [NOTE_HZ.E5, NOTE_HZ.C5, NOTE_HZ.G4],
    noteIntervalSec: 0.22,
    rt60Sec: 1.3,
  });
}

export function synthesizeHumCue(): StereoSignal {
  const durationSec = 1.6;
  const hum = createSilence(durationSec);
  HUM_HARMONIC_GAINS.forEach((gain, index) => {
    const harmonic = createSignal(durationSec, timeSec =>
      getSineSample(NOTE_HZ.C3 * (index + 1), timeSec),
    );
    addEvent(hum, harmonic, { startSec: 0, gain });
  });
  return applyFades(hum, { fadeInSec: 0.25, fadeOutSec: 1 });
}

/** An unpitched burst of noise, like a short exhalation. */
export function synthesizeStrokeCue(random: Random): StereoSignal {
  const durationSec = 0.25;
  const noise = createNoise(
    random,
    { lowHz: 500, highHz: 1400, slopeDbPerOctave: -4 },
    durationSec,
  );
  return applyEnvelope(
    noise,
    timeSec => getFadeGain(timeSec, 0.025) * getDecayGain(timeSec, durationSec),
  );
}

/** A chord that fades in and out, with no onset to suggest an action. */
export function synthesizeRestCue(): StereoSignal {
  const durationSec = 2;
  const chord = createSilence(durationSec);
  for (const noteHz of [NOTE_HZ.C4, NOTE_HZ.G4, NOTE_HZ.E5]) {
    addEvent(
      chord,
      createSweep({ startHz: noteHz, endHz: noteHz, durationSec }),
      { startSec: 0 },
    );
  }
  return chord;
}

function synthesizeChime({
  notesHz,
  noteIntervalSec,
  rt60Sec,
}: Chime): StereoSignal {
  const chime = createSilence((notesHz.length - 1) * noteIntervalSec + rt60Sec);
  notesHz.forEach((noteHz, noteIndex) => {
    CHIME_HARMONIC_GAINS.forEach((gain, harmonicIndex) => {
      const ratio = harmonicIndex + 1;
      const tone = createDecayingTone({
        frequencyHz: noteHz * ratio,
        attackSec: 0.03,
        rt60Sec: rt60Sec / Math.sqrt(ratio),
      });
      addEvent(chime, tone, { startSec: noteIndex * noteIntervalSec, gain });
    });
  });
  return chime;
}
