import { getItem } from '../../catalog/queries';
import { buildBreathPlan } from '../../domain/breathPlan';
import { describeRound } from './describeRound';

it.each([
  ['sheetali', 'Inhale 4 · Hold 2 · Exhale 6'],
  ['bhramari', 'Inhale 4 · Hum 8'],
  ['kapalabhati', 'Inhale 4 · 10 strokes · Exhale 6'],
])('describes a round of %s as "%s"', (techniqueId, expected) => {
  const plan = buildBreathPlan(getItem('technique', techniqueId), 1, true);

  expect(describeRound(plan)).toBe(expected);
});
