import { createProfile } from '../../../dev/scenarios/profile';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { launchStore } from '../../../test/helpers/launchStore';

it('lists no keys at launch', async () => {
  const services = createTestServices({
    records: { profile: createProfile() },
  });
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

  await launchStore(undefined, services);

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('writes nothing on a fresh install', async () => {
  const { services } = await launchStore();

  expect(services.storage.entries.size).toBe(0);
});

it('skips Welcome when the stored profile is invalid', async () => {
  const { store } = await launchStore({
    records: { schemaVersion: 1, profile: { id: 7 } },
  });

  expect(store.getState().profile).toMatchObject({
    hasCompletedWelcome: true,
    primaryDosha: null,
  });
});
