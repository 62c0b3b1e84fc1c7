import { launchStore } from '../../../test/helpers/launchStore';
import {
  getStoredRecord,
  listStoredRecords,
} from '../../../test/helpers/storedRecords';
import { createSession, logSession } from './sessions';

it('counts a session once when it is logged twice', async () => {
  const { store, services } = await launchStore();
  const session = createSession(services.clock, 'timer', null);

  await Promise.all([
    store.dispatch(logSession(session)),
    store.dispatch(logSession(session)),
  ]);

  expect(getStoredRecord(services, 'profile').sessionCount).toBe(1);
});

it.each([
  ['2026-12-21T03:59', '2026-12-20'],
  ['2026-12-21T04:00', '2026-12-21'],
])('marks the midday breath of a session at %s on %s', async (now, date) => {
  const { store, services } = await launchStore({ now });

  await store.dispatch(
    logSession(createSession(services.clock, 'breath', 'dirga')),
  );

  expect(listStoredRecords(services, 'ritual:')).toMatchObject([
    { date, middayDone: true },
  ]);
});

it('leaves the ritual alone for a timer session', async () => {
  const { store, services } = await launchStore();

  await store.dispatch(
    logSession(createSession(services.clock, 'timer', null)),
  );

  expect(store.getState().ritual.middayDone).toBe(false);
});
