import { createDailyRecords } from '../../dev/scenarios/dailyRecords';
import { createZonedClock } from '../../dev/fakes/zonedClock';
import { getTrack } from '../../src/catalog/trackQueries';
import { createTestServices } from '../helpers/createTestServices';
import { delayMethod } from '../helpers/delayMethod';
import {
  expectNoText,
  expectVisibleText,
  pressButton,
} from '../helpers/interactions';
import { listDeviceData } from '../helpers/listDeviceData';
import { createProfileWithReminder } from '../helpers/reminders';
import { launchApp } from '../helpers/renderApp';

async function openDeleteConfirmation() {
  const { id, audioBytes } = getTrack('vata-space-and-air');
  const services = createTestServices({
    records: {
      ...createDailyRecords(createZonedClock('UTC'), '2026-12-20'),
      profile: createProfileWithReminder(),
      downloads: [
        {
          contentId: id,
          localUri: 'vata.m4a',
          bytes: audioBytes,
          status: 'done',
        },
      ],
    },
  });
  services.fileDownloader.files.set('vata.m4a', audioBytes);
  await launchApp(services);
  await pressButton('Settings');
  await pressButton('Delete all my data');
  return services;
}

describe('Acceptance check 11: delete data', () => {
  it('returns to Welcome with no records, downloads or reminders', async () => {
    const services = await openDeleteConfirmation();

    await pressButton('Delete everything');

    expectVisibleText('Three quiet moments a day');
    expect(listDeviceData(services)).toEqual([]);
  });

  it('deletes nothing without the confirmation', async () => {
    const services = await openDeleteConfirmation();

    await pressButton('Keep my data');

    expect(listDeviceData(services)).toEqual(
      expect.arrayContaining([
        'profile',
        expect.stringMatching(/^journal:/),
        'vata.m4a',
        'morning 06:15',
      ]),
    );
  });

  it('keeps the confirmation open while the deletion runs', async () => {
    const services = await openDeleteConfirmation();
    delayMethod(services.storage, 'clear', 1000);

    await pressButton('Delete everything');
    await pressButton('Close');

    expectVisibleText('Delete all your data?');
  });

  it('reports a failed deletion, and completes it on retry', async () => {
    const { storage } = await openDeleteConfirmation();
    storage.failsWrites = true;

    await pressButton('Delete everything');
    expectVisibleText("Deleting didn't finish");
    expectNoText('Your data has been deleted');

    storage.failsWrites = false;
    await pressButton('Try again');
    expectVisibleText('Your data has been deleted');
  });
});
