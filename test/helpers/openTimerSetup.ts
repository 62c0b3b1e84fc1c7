import { openTab, pressControl } from './interactions';

export async function openTimerSetup() {
  await openTab('Practice');
  await pressControl('radio', 'Timer');
}
