import type { BreathPlan } from '../../domain/breathPlan';

/** "Inhale 4 · Hold 2 · Exhale 6" for a `plan` of one round. */
export function describeRound(plan: BreathPlan): string {
  return plan.phases
    .flatMap(({ kind, label, durationMs, stroke }) => {
      if (stroke === null) {
        return `${label} ${durationMs / 1000}`;
      }
      const startsSet = kind === 'strokeExhale' && stroke.number === 1;
      return startsSet ? `${stroke.count} strokes` : [];
    })
    .join(' · ');
}
