import * as v from 'valibot';
import { DOSHAS, SEASONS } from '../types/ayurveda';
import { catalog } from '.';
import { listItems } from './queries';
import { seasonPracticeSchema, seasonTextsSchema } from './schema/season';

const MONTH_PATTERN =
  /\b(January|February|March|April|May|June|July|August|September|October|November|December)\b/;

const { seasonTexts } = catalog;
const practices = listItems('seasonPractice');

describe('season texts', () => {
  it('match the schema', () => {
    expect(v.safeParse(seasonTextsSchema, seasonTexts).issues).toBeUndefined();
  });

  it('name no month, so they hold in both hemispheres', () => {
    expect(JSON.stringify(seasonTexts)).not.toMatch(MONTH_PATTERN);
  });

  // Ashtanga Hridaya, Sutrasthana 12.24-25. Columns: Vata, Pitta, Kapha.
  it.each([
    ['shishira', ['steady', 'steady', 'accumulates']],
    ['vasanta', ['steady', 'steady', 'aggravated']],
    ['grishma', ['accumulates', 'steady', 'subsides']],
    ['varsha', ['aggravated', 'accumulates', 'steady']],
    ['sharat', ['subsides', 'aggravated', 'steady']],
    ['hemanta', ['steady', 'subsides', 'steady']],
  ] as const)(
    'follow the classical dosha cycle in %s',
    (season, expectedTrends) => {
      const trends = DOSHAS.map(
        dosha => seasonTexts[season].doshas[dosha].trend,
      );

      expect(trends).toEqual(expectedTrends);
    },
  );

  it.each(SEASONS)('name the season in the pickReason of %s', season => {
    expect(seasonTexts[season].pickReason.toLowerCase()).toContain(season);
  });

  it.each(SEASONS)('limit the pickReason of %s to 34 characters', season => {
    expect(seasonTexts[season].pickReason.length).toBeLessThanOrEqual(34);
  });
});

describe('season practices', () => {
  it.each(practices)('$id matches the schema', practice => {
    expect(v.safeParse(seasonPracticeSchema, practice).issues).toBeUndefined();
  });

  it.each(practices)('$id has only the season in its id', practice => {
    expect(practice.seasons).toEqual([practice.id.split('-')[0]]);
  });

  it('are all free', () => {
    expect(practices.filter(practice => practice.locked)).toEqual([]);
  });

  it('limit subtitles to 36 characters', () => {
    expect(practices.filter(({ subtitle }) => subtitle.length > 36)).toEqual(
      [],
    );
  });

  it('name no month, so they hold in both hemispheres', () => {
    expect(JSON.stringify(practices)).not.toMatch(MONTH_PATTERN);
  });

  describe.each(SEASONS)('in %s', season => {
    const seasonPractices = practices.filter(practice =>
      practice.seasons.includes(season),
    );

    it('total 6', () => {
      expect(seasonPractices).toHaveLength(6);
    });

    it.each(DOSHAS)('include at least 3 for %s', dosha => {
      const pool = seasonPractices.filter(practice =>
        practice.doshas.includes(dosha),
      );

      expect(pool.length).toBeGreaterThanOrEqual(3);
    });
  });
});
