import * as v from 'valibot';
import { hasHolds } from '../domain/breathPlan';
import { DOSHAS, SEASONS, TIMES_OF_DAY } from '../types/ayurveda';
import { TEACHING_ILLUSTRATION_IDS } from '../types/teaching';
import { getItem, listItems } from './queries';
import { techniqueSchema } from './schema/technique';

const techniques = listItems('technique');

describe('techniques', () => {
  it('has five free and five locked techniques', () => {
    expect(techniques.map(({ id, locked }) => [id, locked])).toEqual([
      ['nadi-shodhana', false],
      ['sheetali', false],
      ['bhramari', false],
      ['kapalabhati', false],
      ['dirga', false],
      ['bhastrika', true],
      ['ujjayi', true],
      ['sheetkari', true],
      ['surya-bhedana', true],
      ['chandra-bhedana', true],
    ]);
  });

  it('marks only Kapalabhati and Bhastrika as forceful', () => {
    const forcefulIds = techniques
      .filter(({ isForceful }) => isForceful)
      .map(({ id }) => id);

    expect(forcefulIds).toEqual(['kapalabhati', 'bhastrika']);
  });

  it.each(['nadi-shodhana', 'bhramari', 'dirga'])(
    'tags %s with every dosha, season and time of day',
    id => {
      expect(getItem('technique', id)).toMatchObject({
        doshas: DOSHAS,
        seasons: SEASONS,
        timeOfDay: TIMES_OF_DAY,
      });
    },
  );

  it('limits cooling techniques to the warm seasons', () => {
    const seasons = techniques
      .filter(({ category }) => category === 'cooling')
      .flatMap(technique => technique.seasons);

    expect(new Set(seasons)).toEqual(new Set(['grishma', 'sharat']));
  });

  it('limits warming techniques to Vata and Kapha', () => {
    const doshas = techniques
      .filter(({ category }) => category === 'warming')
      .flatMap(technique => technique.doshas);

    expect(new Set(doshas)).toEqual(new Set(['vata', 'kapha']));
  });

  it.each([
    ['kapalabhati', 'pregnancy'],
    ['kapalabhati', 'heart condition'],
    ['bhastrika', 'pregnancy'],
    ['bhastrika', 'heart condition'],
  ])('gives %s a caution that names "%s"', (id, condition) => {
    expect(getItem('technique', id).cautions.join(' ')).toContain(condition);
  });

  it.each(techniques.filter(hasHolds))(
    'gives $id, which has holds, a pregnancy caution',
    ({ cautions }) => {
      expect(cautions.join(' ')).toMatch(/pregnan(t|cy)/);
    },
  );

  it('limits holds to 2 seconds', () => {
    const holds = techniques
      .flatMap(({ pattern }) => pattern)
      .filter(phase => phase.kind === 'hold');

    expect(Math.max(...holds.map(hold => hold.durationSec))).toBe(2);
  });

  it('uses every teaching illustration', () => {
    const usedIds = techniques
      .flatMap(({ stepDetails }) => stepDetails)
      .map(step => step.illustrationId);

    expect(new Set(usedIds)).toEqual(new Set(TEACHING_ILLUSTRATION_IDS));
  });
});

describe.each(techniques)('technique $id', technique => {
  it('matches the schema', () => {
    expect(v.safeParse(techniqueSchema, technique).issues).toBeUndefined();
  });

  it('has 4 or 5 steps', () => {
    expect([4, 5]).toContain(technique.steps.length);
  });

  it('has a title and an illustration for each step', () => {
    expect(technique.stepDetails).toHaveLength(technique.steps.length);
  });

  it('includes defaultRoundCount in roundChoices', () => {
    expect(technique.roundChoices).toContain(technique.defaultRoundCount);
  });

  it('has a default duration that rounds to 2-4 minutes', () => {
    expect([2, 3, 4]).toContain(Math.round(technique.durationSec / 60));
  });
});
