import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createEntry } from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import { ServicesContext } from '../../services/Services';
import { useEntryForm } from './useEntryForm';

async function renderEntryForm(target) {
  const { store, services } = await launchStore();
  const { result } = renderHook(() => useEntryForm(target), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  return result;
}

describe('hasChanges', () => {
  it('is true for whitespace added to a saved entry', async () => {
    const form = await renderEntryForm({
      entry: createEntry({ body: 'Rain' }),
    });

    await act(async () => form.current.changeBody('Rain '));

    expect(form.current.hasChanges).toBe(true);
  });

  it('is false for a new entry of only whitespace', async () => {
    const form = await renderEntryForm({
      type: 'gratitude',
      localDate: '2026-12-21',
    });

    await act(async () => form.current.changeBody(' '));

    expect(form.current.hasChanges).toBe(false);
  });
});
