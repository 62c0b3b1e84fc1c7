import { createProfile } from '../../dev/scenarios/profile';
import { createEntry } from '../../test/helpers/journalEntries';
import { launchStore } from '../../test/helpers/launchStore';
import { createJournalEntry, saveJournalEntry } from '../store/thunks/journal';
import { getReminderAction } from './getReminderAction';

const TABS = { name: 'Tabs' };
const NEW_REFLECTION = { type: 'reflection', localDate: '2026-12-21' };

function launchAt(now = '2026-12-21T21:00') {
  return launchStore({ records: { profile: createProfile() }, now });
}

describe('getReminderAction', () => {
  it('ignores a tap before Welcome is completed', async () => {
    const { store } = await launchStore();

    expect(
      getReminderAction('night', store.getState(), [{ name: 'Welcome' }]),
    ).toBeNull();
  });

  it('opens no breath above a timer', async () => {
    const { store } = await launchAt();

    expect(
      getReminderAction('midday', store.getState(), [TABS, { name: 'Timer' }]),
    ).toBeNull();
  });

  it.each([
    { name: 'BreathPlayer' },
    { name: 'CheckinQuestions' },
    { name: 'JournalEditor', params: NEW_REFLECTION },
    { name: 'Quiz' },
    { name: 'QuizResult' },
    { name: 'Timer' },
  ])('opens the intention without closing $name', async route => {
    const { store } = await launchAt();

    expect(
      getReminderAction('morning', store.getState(), [TABS, route]),
    ).toEqual({
      type: 'PUSH',
      payload: {
        name: 'JournalEditor',
        params: { type: 'intention', localDate: '2026-12-21' },
      },
    });
  });

  it("opens the previous date's reflection before 04:00", async () => {
    const { store } = await launchAt('2026-12-22T00:30');

    const action = getReminderAction('night', store.getState(), [TABS]);

    expect(action.payload.params).toEqual(NEW_REFLECTION);
  });

  it('opens a saved reflection for editing', async () => {
    const { store, services } = await launchAt();
    const fields = { ...NEW_REFLECTION, body: 'A long walk', sessionId: null };
    await store.dispatch(
      saveJournalEntry(createJournalEntry(services.clock, fields)),
    );

    const action = getReminderAction('night', store.getState(), [TABS]);

    expect(action.payload.params.entry.body).toBe('A long walk');
  });

  it('opens nothing when the moment is already on top', async () => {
    const { store } = await launchAt();
    const routes = [TABS, { name: 'JournalEditor', params: NEW_REFLECTION }];

    expect(getReminderAction('night', store.getState(), routes)).toBeNull();
  });

  it('opens no second editor for a reflection opened from the journal', async () => {
    const { store } = await launchAt();
    const entry = createEntry({ type: 'reflection' });
    await store.dispatch(saveJournalEntry(entry));
    const routes = [TABS, { name: 'JournalEditor', params: { entry } }];

    expect(getReminderAction('night', store.getState(), routes)).toBeNull();
  });
});
