import { openApp, openTab, pressControl } from './interactions';

export async function openTimerSetup(page, settings) {
  await openApp(page, settings);
  await openTab(page, 'Practice');
  await pressControl(page, 'radio', 'Timer');
}

export function skipClockForward(page, durationSec) {
  return page.evaluate(durationMs => {
    const { clock } = window.previewServices;
    clock.setNowMs(clock.getNowMs() + durationMs);
  }, durationSec * 1000);
}
