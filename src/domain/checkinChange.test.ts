import { createAnswers } from '../../test/helpers/checkinAnswers';
import { compareAnswers, hasPersistentDrift } from './checkinChange';

describe('compareAnswers', () => {
  it.each([
    ['vata', 'baseline', 'settled'],
    ['vata', 'vata', 'continuing'],
    ['baseline', 'vata', 'new'],
    ['pitta', 'vata', 'new'],
  ])('classifies %s followed by %s as %s', (previous, current, change) => {
    const domainsByChange = compareAnswers(
      createAnswers({ sleep: previous }),
      createAnswers({ sleep: current }),
    );

    expect(domainsByChange).toEqual({
      settled: [],
      continuing: [],
      new: [],
      [change]: ['sleep'],
    });
  });
});

describe('hasPersistentDrift', () => {
  it.each([
    [true, ['vata', 'vata', 'vata']],
    [true, ['vata', 'vata', 'vata', null]],
    [false, ['vata', 'vata']],
    [false, ['vata', 'pitta', 'vata']],
    [false, ['vata', 'vata', null, 'vata']],
    [false, [null, null, null]],
  ])('is %s for drifts %j, newest first', (expected, drifts) => {
    const [checkin, ...earlierCheckins] = drifts.map(drift => ({ drift }));

    expect(hasPersistentDrift(checkin, earlierCheckins)).toBe(expected);
  });
});
