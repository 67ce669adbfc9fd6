/**
 * Receives each state that a scene reaches: the screenshot run saves it, and
 * test/browser/accessibility.spec.js audits it.
 *
 * @callback CaptureState
 * @param {import('@playwright/test').Page} page
 * @param {string} stateName Unique across all scenes.
 * @param {object} [options]
 * @param {object[]} [options.variants] From support/variants.js; `PHONE_VARIANTS` by default.
 * @param {() => Promise<void>} [options.prepareVariant] Runs before each
 *   variant's capture, to show a short-lived element such as a toast.
 */

/** Each scene takes `{ openDevice, captureState }` and starts on fresh devices. */
const SCENES = {
  ...require('./appStatus'),
  ...require('./browser'),
  ...require('./compose'),
  ...require('./conversation'),
  ...require('./inbox'),
  ...require('./linkedDevices'),
  ...require('./messageStatus'),
  ...require('./phoneStatus'),
  ...require('./receiverSetup'),
  ...require('./settings'),
  ...require('./sharerSetup'),
};

module.exports = { SCENES };
