const { AxeBuilder } = require('@axe-core/playwright');
const { SCENES } = require('../screenshots/scenes');
const {
  forEachVariant,
  PHONE_VARIANTS,
} = require('../screenshots/support/variants');
const { expect, test } = require('./support/fixtures');

const AUDITED_VARIANT_NAMES = ['light', 'dark', 'wide', 'wide-dark'];
const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page, { colorScheme }) {
  // Legacy mode saves a blank tab per audit, which only frames would need.
  const builder = new AxeBuilder({ page }).setLegacyMode();
  if (colorScheme === 'dark') {
    // The markup was audited in the light scheme; only the colours differ.
    builder.withRules(['color-contrast', 'link-in-text-block']);
  }
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** @type {import('../screenshots/scenes').CaptureState} */
function auditState(page, stateName, options = {}) {
  const variants = (options.variants ?? PHONE_VARIANTS).filter(({ name }) =>
    AUDITED_VARIANT_NAMES.includes(name),
  );
  return forEachVariant(page, { ...options, variants }, async variant => {
    const violations = await listViolations(page, variant);
    expect.soft(violations, `${variant.name}/${stateName}`).toEqual([]);
  });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sceneName, runScene] of Object.entries(SCENES)) {
  test(`${sceneName} has no serious axe violation`, ({ openDevice }) =>
    runScene({ openDevice, captureState: auditState }));
}
