import { createAppStore } from '../../src/store/store';
import { launchApp } from '../../src/store/thunks/lifecycle';
import { createTestServices } from './createTestServices';

/** The store on fake services, without React. Takes the options of `createTestServices`. */
export async function launchStore(
  options?,
  services = createTestServices(options),
) {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return { store, services };
}
