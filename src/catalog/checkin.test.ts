import * as v from 'valibot';
import { DOSHAS, SEASONS } from '../types/ayurveda';
import { CHECKIN_DOMAINS } from '../types/checkin';
import { findItem } from './queries';
import {
  checkinQuestionSchema,
  checkinSuggestionSchema,
} from './schema/checkin';
import { catalog } from '.';

const { checkinQuestions: questions, checkinSuggestions: suggestions } =
  catalog;

describe('check-in questions', () => {
  it('match their schema', () => {
    expect(
      v.safeParse(v.array(checkinQuestionSchema), questions).issues,
    ).toBeUndefined();
  });

  it('are in the order of the stored answers', () => {
    expect(questions.map(question => question.id)).toEqual(CHECKIN_DOMAINS);
  });

  it.each(questions)('offer one symptom per dosha for $id', ({ options }) => {
    const values = options.slice(0, -1).map(option => option.value);

    expect(values.sort()).toEqual(['kapha', 'pitta', 'vata']);
  });

  it.each(questions)('end with the baseline for $id', ({ options }) => {
    expect(options.at(-1)).toMatchObject({
      value: 'baseline',
      title: 'As usual for me',
    });
  });
});

describe('check-in suggestions', () => {
  const links = suggestions
    .filter(suggestion => suggestion.contentId !== null)
    .map(suggestion => ({ suggestion, item: findItem(suggestion.contentId) }));

  it('match their schema', () => {
    expect(
      v.safeParse(v.array(checkinSuggestionSchema), suggestions).issues,
    ).toBeUndefined();
  });

  it.each(['id', 'title', 'body'])('each have a unique %s', field => {
    const values = suggestions.map(suggestion => suggestion[field]);

    expect(values).toEqual([...new Set(values)]);
  });

  it.each(SEASONS)(
    'cover all 72 combinations of dosha, domain and kind in %s',
    season => {
      const combinations = suggestions
        .filter(({ dosha, seasons }) => dosha && seasons.includes(season))
        .map(({ dosha, domain, kind }) => `${dosha} ${domain} ${kind}`);

      expect(new Set(combinations).size).toBe(72);
    },
  );

  it('link food to a recipe, breath to a technique and a routine to nothing', () => {
    const pairs = suggestions.map(
      ({ kind, contentId }) =>
        `${kind} ${contentId && findItem(contentId)?.type}`,
    );

    expect(new Set(pairs)).toEqual(
      new Set(['food recipe', 'breath technique', 'routine null']),
    );
  });

  it.each(DOSHAS)('for %s link only to items that suit it', dosha => {
    const mismatches = links.filter(
      ({ suggestion, item }) =>
        suggestion.dosha === dosha && !item.doshas.includes(dosha),
    );

    expect(mismatches).toEqual([]);
  });

  it('for upkeep link only to items that suit every dosha', () => {
    const mismatches = links.filter(
      ({ suggestion, item }) =>
        suggestion.dosha === null && item.doshas.length < 3,
    );

    expect(mismatches).toEqual([]);
  });

  it('link only to items that suit all of their seasons', () => {
    const mismatches = links.filter(({ suggestion, item }) =>
      suggestion.seasons.some(season => !item.seasons.includes(season)),
    );

    expect(mismatches).toEqual([]);
  });

  it('link to no forceful technique', () => {
    expect(links.filter(({ item }) => item.isForceful)).toEqual([]);
  });

  it('name no supplement and make no medical claim', () => {
    const pattern =
      /ashwagandha|triphala|brahmi|shatavari|supplement|\b(cures?|treats|heals?|detox)\b/i;

    expect(
      suggestions.filter(({ title, body }) => pattern.test(`${title} ${body}`)),
    ).toEqual([]);
  });
});
