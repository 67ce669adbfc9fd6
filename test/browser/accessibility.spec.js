const { AxeBuilder } = require('@axe-core/playwright');
const { SCENES } = require('../screenshots/scenes');
const {
  forEachVariant,
  PHONE_VARIANTS,
} = require('../screenshots/support/variants');
const { expect, test } = require('./support/fixtures');

const AUDITED_VARIANT_NAMES = ['light', 'dark', 'wide', 'wide-dark'];
const FAILING_IMPACTS = ['serious', 'critical'];

/** axe measures no contrast under another element, even a transparent one. */
function hideToastLayer(page) {
  return page.evaluate(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      :has(> [role='status']) { visibility: hidden; }
      [role='status'] > * { visibility: visible; }
    `);
    document.adoptedStyleSheets = [sheet];
  });
}

function restoreToastLayer(page) {
  return page.evaluate(() => {
    document.adoptedStyleSheets = [];
  });
}

async function runAxe(page, { colorScheme }) {
  // Legacy mode saves a blank tab per audit, which only frames would need.
  const builder = new AxeBuilder({ page }).setLegacyMode();
  if (colorScheme === 'dark') {
    // The markup was audited in the light scheme; only the colours differ.
    builder.withRules(['color-contrast', 'link-in-text-block']);
  }
  await hideToastLayer(page);
  const results = await builder.analyze();
  await restoreToastLayer(page);
  return results;
}

function listSeriousViolations({ violations }) {
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Returns false when the page has text and axe could measure none of it. */
function isContrastMeasured({ passes, inapplicable }) {
  return [...passes, ...inapplicable].some(({ id }) => id === 'color-contrast');
}

/** @type {import('../screenshots/scenes').CaptureState} */
function auditState(page, stateName, options = {}) {
  const variants = (options.variants ?? PHONE_VARIANTS).filter(({ name }) =>
    AUDITED_VARIANT_NAMES.includes(name),
  );
  return forEachVariant(page, { ...options, variants }, async variant => {
    const results = await runAxe(page, variant);
    const label = `${variant.name}/${stateName}`;
    expect.soft(listSeriousViolations(results), label).toEqual([]);
    expect.soft(isContrastMeasured(results), label).toBe(true);
  });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sceneName, runScene] of Object.entries(SCENES)) {
  test(`${sceneName} has no serious axe violation`, ({ openDevice }) =>
    runScene({ openDevice, captureState: auditState }));
}
