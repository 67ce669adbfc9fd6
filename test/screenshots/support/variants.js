const { PHONE_VIEWPORT } = require('../../browser/support/devices');

const NARROW_VIEWPORT = { width: 320, height: 640 };
const WIDE_VIEWPORT = { width: 1200, height: 760 };

/** Lists measure and place their rows over several consecutive frames. */
const IDLE_FRAME_COUNT = 5;

const DEFAULT_VARIANT = {
  name: 'light',
  colorScheme: 'light',
  language: 'en',
  viewport: PHONE_VIEWPORT,
};

function createVariant(name, changes) {
  return { ...DEFAULT_VARIANT, name, ...changes };
}

const PHONE_VARIANTS = [
  DEFAULT_VARIANT,
  createVariant('dark', { colorScheme: 'dark' }),
  createVariant('ar', { language: 'ar' }),
  createVariant('narrow', { viewport: NARROW_VIEWPORT }),
];

/** The `captureState` options of a screen that is captured in every language. */
const MAIN_SCREEN = {
  variants: [
    ...PHONE_VARIANTS,
    // Spanish has the longest strings.
    createVariant('narrow-es', { viewport: NARROW_VIEWPORT, language: 'es' }),
    ...['es', 'hi', 'ur', 'zh'].map(language =>
      createVariant(language, { language }),
    ),
  ],
};

const WIDE_VARIANTS = [
  createVariant('wide', { viewport: WIDE_VIEWPORT }),
  createVariant('wide-dark', { viewport: WIDE_VIEWPORT, colorScheme: 'dark' }),
  createVariant('wide-ar', { viewport: WIDE_VIEWPORT, language: 'ar' }),
];

/** Resolves once fonts are loaded, transitions are over and the DOM is stable. */
function waitForRender(page) {
  return page.evaluate(async expectedFrameCount => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (idleFrameCount < expectedFrameCount) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const isInTransition = document
        .getAnimations()
        .some(animation => animation instanceof CSSTransition);
      idleFrameCount = isInTransition ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

async function applyVariant(page, { colorScheme, language, viewport }) {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render reads the new scheme before it.
  await page.waitForFunction(
    expected =>
      getComputedStyle(document.documentElement).colorScheme === expected,
    colorScheme,
  );
  await page.setViewportSize(viewport);
  await page.evaluate(async code => {
    const { i18n } = window.devDevice.runtime;
    if (i18n.language !== code) {
      await i18n.changeLanguage(code);
    }
  }, language);
  await waitForRender(page);
}

/** Calls `callback` with `page` in each variant, then restores the page. */
async function forEachVariant(page, options, callback) {
  const { variants = PHONE_VARIANTS, prepareVariant } = options ?? {};
  const viewport = page.viewportSize();
  for (const variant of variants) {
    // A pointer that rests on a control would leave it highlighted.
    await page.mouse.move(0, 0);
    await applyVariant(page, variant);
    if (prepareVariant) {
      await prepareVariant();
      await waitForRender(page);
    }
    await callback(variant);
  }
  await applyVariant(page, { ...DEFAULT_VARIANT, viewport });
}

module.exports = {
  forEachVariant,
  MAIN_SCREEN,
  PHONE_VARIANTS,
  WIDE_VARIANTS,
};
