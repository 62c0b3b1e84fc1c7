/** Moves the app's clock forward and stops it there. Timers, animations and audio keep running. */
export function advanceFrozenClock(page, durationMs) {
  return page.evaluate(offsetMs => {
    const { clock } = window.previewServices;
    const nowMs = clock.getNowMs() + offsetMs;
    clock.getNowMs = () => nowMs;
  }, durationMs);
}

export function freezeClock(page) {
  return advanceFrozenClock(page, 0);
}

/** Assigns `fields` to one of the preview's services, as in `('network', { condition: 'slow' })`. */
export function configureService(page, serviceName, fields) {
  return page.evaluate(
    ([name, values]) => {
      Object.assign(window.previewServices[name], values);
    },
    [serviceName, fields],
  );
}
