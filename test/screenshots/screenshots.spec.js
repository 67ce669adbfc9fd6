// Writes each state of each scene to screenshots/VARIANT/STATE.png.
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');
const { test } = require('../browser/support/fixtures');
const { SCENES } = require('./scenes');
const { forEachVariant } = require('./support/variants');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** @type {import('./scenes').CaptureState} */
function captureState(page, stateName, options) {
  return forEachVariant(page, options, variant =>
    page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`),
    }),
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [sceneName, runScene] of Object.entries(SCENES)) {
  test(sceneName, ({ openDevice }) => runScene({ openDevice, captureState }));
}
