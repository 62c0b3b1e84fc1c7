import * as v from 'valibot';
import { DOSHAS, SEASONS } from '../types/ayurveda';
import { catalog } from '.';
import { getItem, listItems } from './queries';
import { herbSchema, sourceSchema } from './schema/herb';

const DOSE_PATTERN =
  /\d|\b(doses?|dosage|(milli)?grams?|(tea|table)spoons?|capsules?|tablets?|(once|twice|times) (a day|daily))\b/i;
const HEALTH_CLAIM_PATTERN =
  /\b(cures?|treats?|heals?|prevents?|relieves?|boosts?|detox\w*|diagnos\w*|proven)\b/i;

const herbs = listItems('herb');
const sourceIds = catalog.sources.map(source => source.id);

describe('herbs', () => {
  it('has 18 distinct herbs', () => {
    expect(new Set(herbs.map(herb => herb.id)).size).toBe(18);
  });

  it('locks no herb', () => {
    expect(herbs.filter(herb => herb.locked)).toEqual([]);
  });

  it('omits Guduchi under all of its names', () => {
    expect(JSON.stringify(herbs)).not.toMatch(/guduchi|giloy|tinospora/i);
  });

  describe.each(SEASONS)('in %s', season => {
    it.each(DOSHAS)('offers at least 3 herbs for %s', dosha => {
      const pool = herbs.filter(
        herb => herb.seasons.includes(season) && herb.doshas.includes(dosha),
      );

      expect(pool.length).toBeGreaterThanOrEqual(3);
    });
  });

  it('tags no heating herb for Pitta', () => {
    const heatingPittaHerbs = herbs.filter(
      herb => herb.potency === 'heating' && herb.doshas.includes('pitta'),
    );

    expect(heatingPittaHerbs).toEqual([]);
  });

  it.each([
    ['ashwagandha', 'liver injury'],
    ['brahmi', 'thyroid'],
    ['gotu-kola', 'liver injury'],
    ['triphala', 'blood thinners'],
    ['tulsi', 'trying to conceive'],
    ['licorice', 'blood pressure'],
    ['turmeric', 'lead'],
    ['cinnamon', 'coumarin'],
    ['fenugreek', 'pregnancy'],
    ['fennel', 'children under four'],
    ['hing', 'wheat'],
  ])('warns on the %s page about "%s"', (herbId, expectedText) => {
    expect(getItem('herb', herbId).cautions.join(' ')).toContain(expectedText);
  });
});

describe.each(herbs)('herb $id', herb => {
  const pageText = [
    herb.subtitle,
    herb.body,
    herb.traditionalUse,
    ...herb.cautions,
  ].join(' ');

  it('matches the schema', () => {
    expect(v.safeParse(herbSchema, herb).issues).toBeUndefined();
  });

  it('has cautions', () => {
    expect(herb.cautions).not.toHaveLength(0);
  });

  it('cites only listed sources', () => {
    expect(sourceIds).toEqual(expect.arrayContaining(herb.sourceIds));
  });

  it('states no dose', () => {
    expect(pageText).not.toMatch(DOSE_PATTERN);
  });

  it('makes no health claim', () => {
    expect(pageText).not.toMatch(HEALTH_CLAIM_PATTERN);
  });
});

describe('sources', () => {
  it.each(catalog.sources)('$id matches the schema', source => {
    expect(v.safeParse(sourceSchema, source).issues).toBeUndefined();
  });

  it('has unique ids', () => {
    expect([...new Set(sourceIds)]).toEqual(sourceIds);
  });

  it('links every modern source', () => {
    const unlinkedSources = catalog.sources.filter(
      source => source.kind === 'modern' && source.url === null,
    );

    expect(unlinkedSources).toEqual([]);
  });
});
