import * as v from 'valibot';
import { DOSHAS } from '../types/ayurveda';
import { listItems } from './queries';
import { soundscapeSchema } from './schema/audio';
import {
  constitutionTextsSchema,
  doshaTextsSchema,
  moonTextsSchema,
  quizSchema,
  reflectionPromptsSchema,
} from './schema/texts';
import { catalog } from '.';

const { quiz, doshaTexts, constitutionTexts, moonTexts, reflectionPrompts } =
  catalog;
const soundscapes = listItems('soundscape');

it.each([
  ['quiz', quizSchema, quiz],
  ['doshaTexts', doshaTextsSchema, doshaTexts],
  ['constitutionTexts', constitutionTextsSchema, constitutionTexts],
  ['moonTexts', moonTextsSchema, moonTexts],
  ['reflectionPrompts', reflectionPromptsSchema, reflectionPrompts],
  ['soundscapes', v.array(soundscapeSchema), soundscapes],
])('%s.json matches its schema', (_fileName, schema, data) => {
  expect(v.safeParse(schema, data).issues).toBeUndefined();
});

describe('quiz', () => {
  const allQuestions = [...quiz.questions, quiz.tiebreak];
  const allOptions = allQuestions.flatMap(question => question.options);

  it('has one question per classical marker, then the tiebreak', () => {
    expect(allQuestions.map(question => question.id)).toEqual([
      'frame',
      'skin',
      'hair',
      'eyes',
      'joints',
      'digestion',
      'bowels',
      'temperature',
      'sleep',
      'dreams',
      'speech',
      'action',
      'memory',
      'stress',
      'friendship',
      'tiebreak',
    ]);
  });

  it.each(allQuestions)('offers one option per dosha for $id', question => {
    const values = question.options.map(option => option.value);

    expect(values.sort()).toEqual(['kapha', 'pitta', 'vata']);
  });

  it.each(DOSHAS)('puts %s at each option index five times', dosha => {
    const countsByIndex = [0, 1, 2].map(
      index =>
        quiz.questions.filter(({ options }) => options[index]?.value === dosha)
          .length,
    );

    expect(countsByIndex).toEqual([5, 5, 5]);
  });

  it('names no dosha in any visible text', () => {
    const visibleTexts = [
      ...allQuestions.flatMap(({ topic, prompt, hint }) => [
        topic,
        prompt,
        hint,
      ]),
      ...allOptions.flatMap(({ title, detail }) => [title, detail]),
    ];

    expect(visibleTexts.join(' ')).not.toMatch(/vata|pitta|kapha/i);
  });

  it('gives all 48 options distinct titles', () => {
    expect(new Set(allOptions.map(option => option.title)).size).toBe(48);
  });
});

describe('constitution texts', () => {
  const texts = Object.values(constitutionTexts);

  it('keeps taglines under 45 characters', () => {
    expect(texts.filter(text => text.tagline.length >= 45)).toEqual([]);
  });

  it('keeps tips under 42 characters', () => {
    const tips = texts.flatMap(text => text.tips);

    expect(tips.filter(tip => tip.length >= 42)).toEqual([]);
  });

  it('says that all three doshas are even for the even constitution', () => {
    expect(constitutionTexts.even.description).toContain(
      'All three doshas are even',
    );
  });
});

describe.each([
  ['full', 'calming'],
  ['new', 'restorative'],
] as const)('%s moon text', (phase, effect) => {
  it(`names the ${effect} effect`, () => {
    expect(moonTexts[phase].description).toContain(effect);
  });

  it('attributes the convention to the app', () => {
    expect(moonTexts[phase].description).toContain("Sandhya's own convention");
  });
});

describe('reflection prompts', () => {
  it('has 45 distinct prompts', () => {
    expect(new Set(reflectionPrompts).size).toBe(45);
  });

  it('phrases every prompt as a question', () => {
    expect(reflectionPrompts.filter(prompt => !prompt.endsWith('?'))).toEqual(
      [],
    );
  });

  it('keeps prompts under 48 characters', () => {
    expect(reflectionPrompts.filter(prompt => prompt.length >= 48)).toEqual([]);
  });
});

describe('soundscapes', () => {
  it('locks all but ocean and rain', () => {
    expect(soundscapes.map(({ id, locked }) => [id, locked])).toEqual([
      ['ocean', false],
      ['rain', false],
      ['forest', true],
      ['river', true],
      ['bowls', true],
      ['crickets', true],
    ]);
  });

  it('keeps descriptions under 30 characters', () => {
    expect(soundscapes.filter(({ body }) => body.length >= 30)).toEqual([]);
  });
});
