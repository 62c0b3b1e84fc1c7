import { readFileSync, statSync } from 'node:fs';
import * as v from 'valibot';
import { getMediaPath, getScriptPath } from '../../scripts/audio/voice/paths';
import {
  getTranscript,
  parseVoiceScript,
} from '../../scripts/audio/voice/voiceScript';
import { DOSHAS, SEASONS, TIMES_OF_DAY } from '../types/ayurveda';
import { listItems } from './queries';
import { episodeSchema, meditationSchema } from './schema/audio';

const meditations = listItems('meditation');
const episodes = listItems('episode');
const tracks = [...meditations, ...episodes];

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

describe('meditations', () => {
  it('match the schema', () => {
    expect(
      v.safeParse(v.array(meditationSchema), meditations).issues,
    ).toBeUndefined();
  });

  it('are 21 distinct practices', () => {
    const practices = meditations.map(meditation => meditation.practice);

    expect(practices).toHaveLength(21);
    expect(new Set(practices).size).toBe(21);
  });

  it('include one free track for each pair of doshas', () => {
    const freeMeditations = meditations.filter(({ locked }) => !locked);

    expect(freeMeditations.map(({ doshas }) => doshas)).toEqual([
      ['vata', 'pitta'],
      ['vata', 'kapha'],
      ['pitta', 'kapha'],
    ]);
  });

  it('last at most 190 minutes in total', () => {
    const totalSec = sumValues(
      meditations.map(({ durationSec }) => durationSec),
    );

    expect(totalSec).toBeLessThanOrEqual(190 * 60);
  });

  it.each(meditations)('$id lasts 5 to 12 minutes', ({ durationSec }) => {
    expect(durationSec).toBeGreaterThanOrEqual(5 * 60);
    expect(durationSec).toBeLessThanOrEqual(12 * 60);
  });
});

describe.each(DOSHAS)('the %s meditation pool', dosha => {
  describe.each(TIMES_OF_DAY)('for %s', timeOfDay => {
    const pool = meditations.filter(
      meditation =>
        meditation.doshas.includes(dosha) &&
        meditation.timeOfDay.includes(timeOfDay),
    );

    it('has two free tracks', () => {
      expect(pool.filter(({ locked }) => !locked)).toHaveLength(2);
    });

    it('has two locked tracks', () => {
      expect(pool.filter(({ locked }) => locked)).toHaveLength(2);
    });

    it('has one calming and one restorative track', () => {
      expect(pool.flatMap(({ effects }) => effects).sort()).toEqual([
        'calming',
        'restorative',
      ]);
    });
  });
});

describe('episodes', () => {
  it('match the schema', () => {
    expect(
      v.safeParse(v.array(episodeSchema), episodes).issues,
    ).toBeUndefined();
  });

  it('are one free track for each dosha', () => {
    expect(episodes).toMatchObject([
      { doshas: ['vata'], locked: false },
      { doshas: ['pitta'], locked: false },
      { doshas: ['kapha'], locked: false },
    ]);
  });

  it.each(episodes)('$id lasts 5 to 7 minutes', ({ durationSec }) => {
    expect(durationSec).toBeGreaterThanOrEqual(5 * 60);
    expect(durationSec).toBeLessThanOrEqual(7 * 60);
  });
});

describe('tracks', () => {
  it('have unique scenes', () => {
    expect(new Set(tracks.map(({ scene }) => scene)).size).toBe(24);
  });

  it('take at most 40 MB in total', () => {
    const totalBytes = sumValues(tracks.map(({ audioBytes }) => audioBytes));

    expect(totalBytes).toBeLessThanOrEqual(40_000_000);
  });
});

describe.each(tracks)('track $id', track => {
  it('is tagged with every season', () => {
    expect(track.seasons).toEqual(SEASONS);
  });

  it('has a subtitle of at most 36 characters', () => {
    expect(track.subtitle.length).toBeLessThanOrEqual(36);
  });

  it('has a file of audioBytes bytes at its audioPath', () => {
    expect(statSync(getMediaPath(track)).size).toBe(track.audioBytes);
  });

  it('has the text of its script as its transcript', () => {
    const source = readFileSync(getScriptPath(track), 'utf8');

    expect(track.transcript).toEqual(getTranscript(parseVoiceScript(source)));
  });
});
