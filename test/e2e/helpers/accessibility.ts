import axe from 'axe-core';

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // Computing a unique selector for each node is slow, and failures quote the HTML.
  selectors: false,
  rules: {
    // Slow, and its impact is always moderate.
    region: { enabled: false },
    // A phone scrolls by touch, so its scroll views take no keyboard focus.
    'scrollable-region-focusable': { enabled: false },
  },
};

/** Evaluates the 1.3 MB source once per page load. */
async function injectAxe(page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ content: axe.source });
  }
}

/** One line for each element with a serious or critical violation. */
export async function listSeriousViolations(page) {
  await injectAxe(page);
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
