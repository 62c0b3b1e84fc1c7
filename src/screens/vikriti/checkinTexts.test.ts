import { createLifetimeProfile } from '../../../dev/scenarios/profile';
import {
  createTestCheckin,
  VATA_SYMPTOMS,
} from '../../../test/helpers/checkinRecords';
import { getUsualLevels } from '../../domain/checkinRecord';
import {
  formatCheckinDate,
  getBlindSpotText,
  getLevelSummary,
  getPatternText,
  getResultSummary,
  getShortVerdict,
} from './checkinTexts';

function createResult(symptoms, quizScores = { vata: 5, pitta: 8, kapha: 2 }) {
  const profile = createLifetimeProfile({ quizScores });
  const checkin = createTestCheckin('2026-12-21', symptoms, profile);
  return { checkin, usualLevels: getUsualLevels(checkin, profile) };
}

describe('getResultSummary', () => {
  it('gives the rise and the domains of a drift', () => {
    const { checkin, usualLevels } = createResult(VATA_SYMPTOMS);

    expect(getResultSummary(checkin, usualLevels)).toBe(
      '17 points above your usual. It showed in your answers on digestion and sleep.',
    );
  });

  it('omits the rise after a retake', () => {
    const { checkin } = createResult(VATA_SYMPTOMS);

    expect(getResultSummary(checkin, null)).toBe(
      'It showed in your answers on digestion and sleep.',
    );
  });

  it('mentions a second raised dosha', () => {
    const { checkin, usualLevels } = createResult(
      {
        ...VATA_SYMPTOMS,
        skin: 'vata',
        mind: 'pitta',
        appetite: 'kapha',
        stool: 'kapha',
        energy: 'kapha',
        temperature: 'kapha',
      },
      { vata: 2, pitta: 11, kapha: 2 },
    );

    expect(getResultSummary(checkin, usualLevels)).toMatch(/Vata rose too\.$/);
  });

  it('names the symptoms of a balanced result', () => {
    const { checkin, usualLevels } = createResult({ sleep: 'pitta' });

    expect(getResultSummary(checkin, usualLevels)).toBe(
      'In proportion overall, though Pitta showed in your answer on sleep.',
    );
  });

  it('names every reported dosha of a balanced result', () => {
    const { checkin, usualLevels } = createResult({
      sleep: 'pitta',
      skin: 'pitta',
      mind: 'vata',
    });

    expect(getResultSummary(checkin, usualLevels)).toMatch(
      /You noticed Vata too\.$/,
    );
  });

  it('counts more than four domains', () => {
    const { checkin } = createResult({
      ...VATA_SYMPTOMS,
      skin: 'vata',
      mind: 'vata',
      energy: 'vata',
    });

    expect(getResultSummary(checkin, null)).toBe(
      'It showed in 5 of your 8 answers.',
    );
  });
});

describe('getBlindSpotText', () => {
  it('explains why a dominant dosha does not drift', () => {
    const { checkin, usualLevels } = createResult(
      { sleep: 'pitta', skin: 'pitta', mind: 'pitta' },
      { vata: 1, pitta: 13, kapha: 1 },
    );

    expect(getBlindSpotText(checkin, usualLevels)).toMatch(
      /^Pitta is already so much of your nature/,
    );
  });

  it('does not call a minor dosha dominant', () => {
    const { checkin, usualLevels } = createResult({ sleep: 'kapha' });

    expect(getBlindSpotText(checkin, usualLevels)).toMatch(
      /^Balanced describes your proportions/,
    );
  });

  it.each([
    ['a drift', VATA_SYMPTOMS],
    ['no symptoms', {}],
  ])('is null with %s', (_description, symptoms) => {
    const { checkin, usualLevels } = createResult(symptoms);

    expect(getBlindSpotText(checkin, usualLevels)).toBeNull();
  });
});

it.each([
  [{}, 'Balanced'],
  [{ sleep: 'pitta' }, 'Balanced, some Pitta'],
  [{ sleep: 'pitta', mind: 'vata' }, 'Balanced, mixed signs'],
  [VATA_SYMPTOMS, 'Vata high'],
])('lists symptoms %j as "%s"', (symptoms, expected) => {
  expect(getShortVerdict(createResult(symptoms).checkin)).toBe(expected);
});

it('adds the year to a date from another year', () => {
  expect(formatCheckinDate('2026-12-28', '2027-01-04')).toBe(
    '28 December 2026',
  );
});

it('states the counts behind a seasonal pattern', () => {
  expect(
    getPatternText({
      dosha: 'pitta',
      season: 'sharat',
      driftCount: 6,
      checkinCount: 9,
    }),
  ).toBe(
    'Pitta has tended to rise in Sharat (autumn): it was high in 6 of your 9 check-ins from that season.',
  );
});

it("summarises a chart line's drifts and range", () => {
  const checkins = [{}, VATA_SYMPTOMS].map(
    symptoms => createResult(symptoms).checkin,
  );

  expect(getLevelSummary('vata', checkins)).toBe('High in 1 of 2 · 33% to 50%');
});
