import { createProfile } from '../../dev/scenarios/profile';
import {
  expectNoText,
  expectVisibleText,
  openTab,
  pressButton,
  typeText,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';

async function createGratitudeEntry() {
  const services = await renderApp({ records: { profile: createProfile() } });
  await openTab('Journal');
  await pressButton('Write an entry');
  await pressButton(/^Gratitude/);
  await typeText('Your entry', 'Warm bread.');
  await pressButton('Save');
  return services;
}

describe('Acceptance check 10: journal CRUD', () => {
  it('lists a created entry', async () => {
    await createGratitudeEntry();

    expectVisibleText('Warm bread.');
  });

  it('lists the edited text in place of the original', async () => {
    await createGratitudeEntry();

    await pressButton(/Warm bread/);
    await typeText('Your entry', 'Hot soup.');
    await pressButton('Save');

    expectVisibleText('Hot soup.');
    expectNoText('Warm bread.');
  });

  it('ends empty after the entry is deleted', async () => {
    const services = await createGratitudeEntry();

    await pressButton(/Warm bread/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expectVisibleText('Your first page');
    expect(listStoredRecords(services, 'journal:')).toEqual([]);
  });
});
