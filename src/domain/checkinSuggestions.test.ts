import { catalog } from '../catalog';
import { DOSHAS, SEASONS } from '../types/ayurveda';
import { CHECKIN_DOMAINS } from '../types/checkin';
import { chooseSuggestions } from './checkinSuggestions';

const suggestions = catalog.checkinSuggestions;

function chooseFromCatalog(overrides) {
  return chooseSuggestions({
    suggestions,
    dosha: 'vata',
    reportedDomains: ['skin'],
    season: 'hemanta',
    previousIds: [],
    seed: '2026-12-21',
    ...overrides,
  });
}

describe('for every dosha, domain, season and previous suggestion', () => {
  const focuses = [
    { dosha: null, reportedDomains: [] },
    ...DOSHAS.flatMap(dosha =>
      CHECKIN_DOMAINS.map(domain => ({ dosha, reportedDomains: [domain] })),
    ),
  ];
  // A previous suggestion excludes only its own kind, so one at a time covers every previous result.
  const cases = focuses.flatMap(focus =>
    SEASONS.flatMap(season =>
      suggestions.map(previous => ({
        ...focus,
        season,
        previous,
        choices: chooseFromCatalog({
          ...focus,
          season,
          previousIds: [previous.id],
          seed: previous.id,
        }),
      })),
    ),
  );

  it('gives one food, one breath and one routine', () => {
    const kindLists = cases.map(({ choices }) =>
      choices.map(choice => choice.kind).join(),
    );

    expect(new Set(kindLists)).toEqual(new Set(['food,breath,routine']));
  });

  it('suits the season', () => {
    const mismatches = cases.filter(({ choices, season }) =>
      choices.some(choice => !choice.seasons.includes(season)),
    );

    expect(mismatches).toEqual([]);
  });

  it('addresses the dosha, or gives upkeep without one', () => {
    const mismatches = cases.filter(({ choices, dosha }) =>
      choices.some(choice => choice.dosha !== dosha),
    );

    expect(mismatches).toEqual([]);
  });

  it('never repeats the previous suggestion', () => {
    const mismatches = cases.filter(({ choices, previous }) =>
      choices.includes(previous),
    );

    expect(mismatches).toEqual([]);
  });

  it('never repeats the previous recipe or technique', () => {
    const mismatches = cases.filter(
      ({ choices, previous }) =>
        previous.contentId !== null &&
        choices.some(choice => choice.contentId === previous.contentId),
    );

    expect(mismatches).toEqual([]);
  });
});

it('takes all three from the only reported domain', () => {
  const choices = chooseFromCatalog({ reportedDomains: ['skin'] });

  expect(choices.map(({ domain }) => domain)).toEqual(['skin', 'skin', 'skin']);
});

it('spreads the three over the reported domains', () => {
  const choices = chooseFromCatalog({
    reportedDomains: ['mind', 'skin', 'sleep'],
  });

  expect(choices.map(({ domain }) => domain).sort()).toEqual([
    'mind',
    'skin',
    'sleep',
  ]);
});

it('uses other domains when the reported one would repeat', () => {
  const choices = chooseFromCatalog({
    previousIds: ['vata-skin-food-1', 'vata-skin-routine-1'],
  });

  expect(choices.map(({ domain }) => domain === 'skin')).toEqual([
    false,
    true,
    false,
  ]);
});
