import { createLifetimeProfile } from '../../dev/scenarios/profile';
import { createTestCheckin } from '../../test/helpers/checkinRecords';
import { getCheckinTimeline } from './checkinTimeline';
import { addCalendarDays } from './localDate';

const profile = createLifetimeProfile();

function createWeeklyCheckins(weekCount) {
  return Array.from({ length: weekCount }, (_, index) =>
    createTestCheckin(addCalendarDays('2026-12-21', -7 * index)),
  );
}

it('is null without check-ins', () => {
  expect(getCheckinTimeline([], 8, profile)).toBeNull();
});

it.each([8, 26, 52])('fits %i weekly check-ins', weekCount => {
  const timeline = getCheckinTimeline(
    createWeeklyCheckins(60),
    weekCount,
    profile,
  );

  expect(timeline.checkins).toHaveLength(weekCount);
});

it('ends at the newest check-in of a long history', () => {
  expect(
    getCheckinTimeline(createWeeklyCheckins(20), 8, profile),
  ).toMatchObject({
    firstDate: '2026-11-02',
    lastDate: '2026-12-21',
  });
});

it('starts at the oldest check-in of a short history', () => {
  expect(getCheckinTimeline(createWeeklyCheckins(1), 8, profile)).toMatchObject(
    {
      firstDate: '2026-12-21',
      lastDate: '2027-02-08',
    },
  );
});

it('lists the seasons that it crosses', () => {
  const { seasonSpans } = getCheckinTimeline(
    createWeeklyCheckins(8),
    8,
    profile,
  );

  expect(seasonSpans.map(span => span.season)).toEqual(['sharat', 'hemanta']);
});

it('starts the constitution at the first check-in after a retake', () => {
  const retakenProfile = {
    ...profile,
    quizTakenAt: '2026-12-25T08:00:00.000Z',
  };
  const checkins = [
    createTestCheckin('2026-12-28', {}, retakenProfile),
    ...createWeeklyCheckins(3),
  ];

  const { constitution } = getCheckinTimeline(checkins, 8, retakenProfile);

  expect(constitution.firstDate).toBe('2026-12-28');
});
