import { splitIntoBatches } from '../../src/store/persistence/batches';
import type { BrowserServices } from '../browser/createBrowserServices';
import {
  createScenarioRecords,
  type ScenarioName,
} from '../scenarios/scenarios';

function getSeededFlagKey(name: ScenarioName): string {
  return `seeded:${name}`;
}

/** Seeds the storage once, so that a reload keeps what the user changed. */
export async function seedScenario(
  name: ScenarioName,
  { billing, clock, storage }: BrowserServices,
): Promise<void> {
  billing.ownership = name === 'fresh' || name === 'free' ? 'none' : 'finished';
  if (localStorage.getItem(getSeededFlagKey(name)) !== null) {
    return;
  }
  await storage.clear();
  for (const batch of splitIntoBatches(
    Object.entries(createScenarioRecords(name, clock)),
  )) {
    await storage.setMany(
      Object.fromEntries(
        batch.map(([key, record]) => [key, JSON.stringify(record)]),
      ),
    );
  }
  localStorage.setItem(getSeededFlagKey(name), 'true');
}

/** The next launch seeds the scenario again. */
export function resetScenario(name: ScenarioName): void {
  localStorage.removeItem(getSeededFlagKey(name));
}
