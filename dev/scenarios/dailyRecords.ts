import { getCyclicItem } from '../../src/domain/cyclicItem';
import type { JournalEntryType } from '../../src/domain/journal';
import { getSeededRandom } from '../../src/domain/seededRandom';
import type { Clock } from '../../src/services/Clock';
import { getJournalKey, getSessionKey } from '../../src/store/persistence/keys';
import { toRitualRecord } from '../../src/store/persistence/ritual';
import type { LocalDate } from '../../src/types/ayurveda';
import type { JournalEntry, Session } from '../../src/types/records';
import { SAMPLE_TEXTS } from './journalTexts';

export const SESSIONS_PER_DAY = 2;

/** Three journal entries, two sessions and the ritual of one day, by storage key. */
export function createDailyRecords(
  clock: Clock,
  localDate: LocalDate,
): Record<string, unknown> {
  function chooseValue<Value>(values: readonly Value[], seed: string): Value {
    return getCyclicItem(
      values,
      Math.floor(getSeededRandom(`${localDate}:${seed}`) * values.length),
    );
  }

  function getTimestamp(hour: number): string {
    const minute = chooseValue([5, 12, 27, 40, 48], `minute${hour}`);
    return new Date(
      clock.toTimestampMs({ localDate, hour, minute }),
    ).toISOString();
  }

  function createEntry(
    type: JournalEntryType,
    hour: number,
    sentenceCount: number,
  ): JournalEntry {
    const sentences = Array.from({ length: sentenceCount }, (_, index) =>
      chooseValue(SAMPLE_TEXTS[type], `${type}${index}`),
    );
    const createdAt = getTimestamp(hour);
    return {
      id: `${type}-${localDate}`,
      type,
      body: [...new Set(sentences)].join(' '),
      localDate,
      createdAt,
      updatedAt: createdAt,
      sessionId: null,
    };
  }

  const breath: Session = {
    id: `breath-${localDate}`,
    kind: 'breath',
    contentId: chooseValue(
      ['nadi-shodhana', 'bhramari', 'dirga', 'sheetali'],
      'technique',
    ),
    startedAt: getTimestamp(12),
    localDate,
    durationSec: 180,
    rounds: 9,
  };
  const timer: Session = {
    id: `timer-${localDate}`,
    kind: 'timer',
    contentId: chooseValue(['ocean', 'forest', 'bowls', null], 'soundscape'),
    startedAt: getTimestamp(19),
    localDate,
    durationSec: chooseValue([600, 900, 1200], 'duration'),
    rounds: null,
  };
  const intention = createEntry('intention', 7, 1);
  const reflection = createEntry('reflection', 21, 8);
  const otherEntry = chooseValue(
    [
      createEntry('gratitude', 18, 3),
      { ...createEntry('sessionNote', 13, 2), sessionId: breath.id },
    ],
    'otherEntry',
  );

  return {
    ...toRitualRecord({
      date: localDate,
      middayDone: true,
      intention,
      reflection,
    }),
    ...Object.fromEntries(
      [intention, reflection, otherEntry].map(entry => [
        getJournalKey(entry),
        entry,
      ]),
    ),
    ...Object.fromEntries(
      [breath, timer].map(session => [getSessionKey(session), session]),
    ),
  };
}
