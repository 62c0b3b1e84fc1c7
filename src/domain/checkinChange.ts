import { CHECKIN_DOMAINS, type CheckinDomain } from '../types/checkin';
import type { VikritiCheckin } from '../types/records';

const PERSISTENT_DRIFT_COUNT = 3;

type SymptomChange = 'settled' | 'continuing' | 'new';

/** A symptom of another dosha in the same domain is 'new'. Domains at baseline both times are omitted. */
export function compareAnswers(
  previousAnswers: VikritiCheckin['answers'],
  answers: VikritiCheckin['answers'],
): Record<SymptomChange, CheckinDomain[]> {
  const domainsByChange: Record<SymptomChange, CheckinDomain[]> = {
    settled: [],
    continuing: [],
    new: [],
  };
  CHECKIN_DOMAINS.forEach((domain, index) => {
    const isUnchanged = answers[index] === previousAnswers[index];
    if (answers[index] !== 'baseline') {
      domainsByChange[isUnchanged ? 'continuing' : 'new'].push(domain);
    } else if (!isUnchanged) {
      domainsByChange.settled.push(domain);
    }
  });
  return domainsByChange;
}

/** True from the third consecutive check-in with the same drift. `earlierCheckins` is newest first. */
export function hasPersistentDrift(
  { drift }: VikritiCheckin,
  earlierCheckins: readonly VikritiCheckin[],
): boolean {
  const requiredCount = PERSISTENT_DRIFT_COUNT - 1;
  const matches = earlierCheckins
    .slice(0, requiredCount)
    .filter(earlierCheckin => earlierCheckin.drift === drift);
  return drift !== null && matches.length === requiredCount;
}
