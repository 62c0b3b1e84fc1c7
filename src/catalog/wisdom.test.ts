import * as v from 'valibot';
import { DOSHAS, SEASONS } from '../types/ayurveda';
import { listItems } from './queries';
import { wisdomSchema } from './schema/wisdom';

const ATTRIBUTION_PATTERN =
  /^After (Ashtanga Hridaya|Charaka Samhita(, \w+sthana)?|Sushruta Samhita|Yoga Sutra|Hatha Yoga Pradipika) \d+\.\d+(-\d+)?$/;

const lines = listItems('wisdom');

describe('wisdom', () => {
  it('matches the schema', () => {
    expect(v.safeParse(v.array(wisdomSchema), lines).issues).toBeUndefined();
  });

  it.each(['id', 'title', 'body'] as const)(
    'has 120 distinct values of %s',
    field => {
      expect(new Set(lines.map(line => line[field])).size).toBe(120);
    },
  );

  it('prefixes every id with "wisdom-"', () => {
    expect(lines.filter(({ id }) => !id.startsWith('wisdom-'))).toEqual([]);
  });

  it('locks no line', () => {
    expect(lines.filter(({ locked }) => locked)).toEqual([]);
  });

  it('keeps lines under 125 characters', () => {
    expect(lines.filter(({ body }) => body.length >= 125)).toEqual([]);
  });

  it('limits titles to three words', () => {
    expect(lines.filter(({ title }) => title.split(' ').length > 3)).toEqual(
      [],
    );
  });

  it('tags every line with all three times of day', () => {
    const tagLists = new Set(lines.map(({ timeOfDay }) => timeOfDay.join()));

    expect([...tagLists]).toEqual(['morning,midday,night']);
  });

  it('names a classical text and a verse in every attribution', () => {
    const malformedLines = lines.filter(
      ({ attribution }) =>
        attribution !== null && !ATTRIBUTION_PATTERN.test(attribution),
    );

    expect(malformedLines).toEqual([]);
  });

  it.each(DOSHAS)('has at least 10 lines for %s alone', dosha => {
    const specificLines = lines.filter(({ doshas }) => doshas.join() === dosha);

    expect(specificLines.length).toBeGreaterThanOrEqual(10);
  });

  it.each(SEASONS)('has at least 6 lines for %s alone', season => {
    const specificLines = lines.filter(
      ({ seasons }) => seasons.join() === season,
    );

    expect(specificLines.length).toBeGreaterThanOrEqual(6);
  });
});
