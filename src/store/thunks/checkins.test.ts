import { createAnswers } from '../../../test/helpers/checkinAnswers';
import {
  createCheckinRecords,
  createTestCheckin,
  VATA_SYMPTOMS,
} from '../../../test/helpers/checkinRecords';
import { setLocalTime } from '../../../test/helpers/createTestServices';
import { launchStore } from '../../../test/helpers/launchStore';
import { listStoredRecords } from '../../../test/helpers/storedRecords';
import { getUsualLevels } from '../../domain/checkinRecord';
import {
  selectCheckinAvailability,
  selectCurrentDrift,
  selectPastCheckins,
} from '../selectors/checkins';
import { loadCheckins, saveCheckin } from './checkins';
import { refreshCalendar } from './lifecycle';
import { saveQuizResult, updateProfile } from './profile';

const answers = createAnswers(VATA_SYMPTOMS);

async function launchAndCheckIn(options = {}) {
  const { store, services } = await launchStore({
    records: createCheckinRecords(),
    ...options,
  });
  const checkin = await store.dispatch(saveCheckin(answers));
  return { store, services, checkin };
}

function launchWithCheckinDates(localDates) {
  const checkins = localDates.map(localDate => createTestCheckin(localDate));
  return launchStore({ records: createCheckinRecords(checkins) });
}

async function getRefreshedStatus(store) {
  await store.dispatch(refreshCalendar());
  return selectCheckinAvailability(store.getState()).status;
}

describe('saveCheckin', () => {
  it('stores the scored record with its local date', async () => {
    const { services } = await launchAndCheckIn({
      timeZone: 'Pacific/Auckland',
    });

    expect(listStoredRecords(services, 'checkin:')).toMatchObject([
      {
        takenAt: '2026-12-20T18:40:00.000Z',
        localDate: '2026-12-21',
        answers,
        scores: { vata: 60, pitta: 48, kapha: 12 },
        levels: { vata: 50, pitta: 40, kapha: 10 },
        drift: 'vata',
      },
    ]);
  });

  it('stores one record for two concurrent calls', async () => {
    const { store, services } = await launchWithCheckinDates([]);

    await Promise.allSettled([
      store.dispatch(saveCheckin(answers)),
      store.dispatch(saveCheckin(answers)),
    ]);

    expect(listStoredRecords(services, 'checkin:')).toHaveLength(1);
  });

  it("gives none of last week's suggestions for the same answers", async () => {
    const { store, services, checkin } = await launchAndCheckIn();
    setLocalTime(services, '2026-12-28T07:40');

    const { suggestionIds } = await store.dispatch(saveCheckin(answers));

    expect(new Set([...checkin.suggestionIds, ...suggestionIds]).size).toBe(6);
  });

  it.each([
    ['locked', { lifetimeUnlocked: false }],
    ['noDosha', { primaryDosha: null }],
  ])('rejects when the status is %s', async (status, profileOverrides) => {
    const { store } = await launchStore({
      records: createCheckinRecords([], profileOverrides),
    });

    await expect(store.dispatch(saveCheckin(answers))).rejects.toThrow(status);
  });

  it('leaves the check-in ready after a failed write', async () => {
    const { store, services } = await launchWithCheckinDates([]);
    services.storage.failsWrites = true;

    await Promise.allSettled([store.dispatch(saveCheckin(answers))]);

    expect(await getRefreshedStatus(store)).toBe('ready');
  });
});

describe('the weekly limit', () => {
  it.each([
    ['an ordinary week', '2026-12-21T22:00', '2026-12-27T23:59', 'waiting'],
    ['an ordinary week', '2026-12-21T22:00', '2026-12-28T00:00', 'ready'],
    ['a 23-hour day', '2026-03-23T23:59', '2026-03-30T00:00', 'ready'],
    ['a 25-hour day', '2026-10-19T00:00', '2026-10-25T23:59', 'waiting'],
  ])(
    'across %s, from %s to %s, is %s',
    async (_description, now, later, expected) => {
      const { store, services } = await launchAndCheckIn({ now });

      setLocalTime(services, later);

      expect(await getRefreshedStatus(store)).toBe(expected);
    },
  );

  it('holds after a restart', async () => {
    const { services } = await launchAndCheckIn();

    const { store } = await launchStore({}, services);

    expect(await getRefreshedStatus(store)).toBe('waiting');
  });

  it('holds when travel sets the date back by two days', async () => {
    const { store, services } = await launchAndCheckIn({
      now: '2026-12-21T00:30',
      timeZone: 'Pacific/Kiritimati',
    });

    services.clock.timeZone = 'Pacific/Pago_Pago';

    expect(await getRefreshedStatus(store)).toBe('waiting');
  });

  it('ends at midnight in the new time zone after travel', async () => {
    const { store, services } = await launchAndCheckIn();

    services.clock.timeZone = 'Pacific/Auckland';
    setLocalTime(services, '2026-12-28T00:00');

    expect(await getRefreshedStatus(store)).toBe('ready');
  });
});

describe('a record dated more than two days ahead', () => {
  it('blocks nothing', async () => {
    const { store } = await launchWithCheckinDates(['2026-12-24']);

    expect(await getRefreshedStatus(store)).toBe('ready');
  });

  it('does not lift the limit of a check-in saved before it', async () => {
    const { store } = await launchWithCheckinDates([
      '2026-12-20',
      '2030-01-01',
    ]);

    await expect(store.dispatch(saveCheckin(answers))).rejects.toThrow(
      'waiting',
    );
  });

  it('does not lift the limit of a check-in saved after it', async () => {
    const { store } = await launchWithCheckinDates([
      '2030-01-01',
      '2026-12-20',
    ]);

    expect(await getRefreshedStatus(store)).toBe('waiting');
  });

  it('is excluded from the past check-ins', async () => {
    const { store } = await launchWithCheckinDates([
      '2026-12-01',
      '2030-01-01',
    ]);

    await store.dispatch(loadCheckins());

    expect(selectPastCheckins(store.getState())).toMatchObject([
      { localDate: '2026-12-01' },
    ]);
  });
});

describe('a retake', () => {
  const retakeQuiz = saveQuizResult(Array(15).fill('vata'), null);

  it('leaves an earlier check-in unchanged', async () => {
    const { store, checkin } = await launchAndCheckIn();

    await store.dispatch(retakeQuiz);
    await store.dispatch(loadCheckins());

    expect(selectPastCheckins(store.getState())).toEqual([checkin]);
  });

  it("removes an earlier check-in's usual levels", async () => {
    const { store, checkin } = await launchAndCheckIn();

    await store.dispatch(retakeQuiz);

    expect(getUsualLevels(checkin, store.getState().profile)).toBeNull();
  });
});

describe('selectCurrentDrift', () => {
  it.each([
    ['2026-12-27T23:59', 'vata'],
    ['2026-12-28T00:00', null],
  ])('at %s is %s', async (later, expected) => {
    const { store, services } = await launchAndCheckIn();

    setLocalTime(services, later);
    await store.dispatch(refreshCalendar());

    expect(selectCurrentDrift(store.getState())).toBe(expected);
  });

  it('is null after a refund', async () => {
    const { store } = await launchAndCheckIn();

    await store.dispatch(updateProfile({ lifetimeUnlocked: false }));

    expect(selectCurrentDrift(store.getState())).toBeNull();
  });
});
