import { freezeClock } from './device';
import { openApp, openTab, pressControl } from './interactions';

/** Also freezes the clock. */
export async function openTimerSetup(page, settings) {
  await openApp(page, settings);
  await freezeClock(page);
  await openTab(page, 'Practice');
  await pressControl(page, 'radio', 'Timer');
}
