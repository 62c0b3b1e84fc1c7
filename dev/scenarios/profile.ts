import type { Profile } from '../../src/types/records';

/** A free Pitta user who has taken the quiz. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'seeded-profile',
    hasCompletedWelcome: true,
    primaryDosha: 'pitta',
    secondaryDosha: null,
    quizScores: { vata: 5, pitta: 8, kapha: 2 },
    quizTakenAt: '2015-01-01T08:00:00.000Z',
    hemisphere: 'north',
    reminderTimes: { morning: null, midday: null, night: null },
    sessionCount: 0,
    lifetimeUnlocked: false,
    purchaseToken: null,
    latestCheckinKey: null,
    ...overrides,
  };
}

export function createLifetimeProfile(
  overrides: Partial<Profile> = {},
): Profile {
  return createProfile({
    lifetimeUnlocked: true,
    purchaseToken: 'fake-purchase-token',
    ...overrides,
  });
}
