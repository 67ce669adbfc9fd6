// Renders every icon of the phone and web apps from one SVG mark.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { primaryColor } = require('../../app.base.config');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');
const { getLaunchOptions } = require('../../test/browser/support/chromium');

/** A ferry whose cabin is a speech bubble, centred in a square of 100 units. */
const MARK = `
  <mask id="mark">
    <g fill="#fff" stroke="#fff" stroke-width="5" stroke-linejoin="round">
      <rect x="22" y="9" width="56" height="30" rx="11" />
      <path d="M35 38v11l13-11z" />
      <path d="M9 59h82L78 84H22z" />
    </g>
    <circle cx="36.5" cy="24" r="4.2" />
    <circle cx="50" cy="24" r="4.2" />
    <circle cx="63.5" cy="24" r="4.2" />
    <path d="M10 80q8-6 16 0t16 0 16 0 16 0 16 0v20H10z" />
    <path d="M10 88q8-6 16 0t16 0 16 0 16 0 16 0" fill="none" stroke="#fff"
      stroke-width="5.5" stroke-linecap="round" />
  </mask>
  <rect width="100" height="100" fill="#fff" mask="url(#mark)" />`;

const BACKGROUNDS = {
  none: '',
  square: `<rect width="100" height="100" fill="${primaryColor}" />`,
  rounded: `<rect width="100" height="100" rx="22" fill="${primaryColor}" />`,
};

/** Output file, size in pixels, background, and the mark's fraction of the size. */
const ICONS = [
  ['src/assets/icon.png', 1024, 'square', 0.7],
  ['src/assets/adaptive-foreground.png', 1024, 'none', 0.47],
  ['src/assets/splash.png', 1024, 'none', 0.9],
  ['src/assets/notification-icon.png', 96, 'none', 1],
  ['src/assets/favicon.png', 48, 'rounded', 0.82],
  ['public/icons/icon-192.png', 192, 'rounded', 0.7],
  ['public/icons/icon-512.png', 512, 'rounded', 0.7],
  ['public/icons/icon-maskable-512.png', 512, 'square', 0.62],
  ['public/icons/apple-touch-icon.png', 180, 'square', 0.7],
  ['public/icons/badge-96.png', 96, 'none', 1],
];

function createSvg(background, markScale) {
  const offset = 50 * (1 - markScale);
  return `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${BACKGROUNDS[background]}
      <g transform="translate(${offset} ${offset}) scale(${markScale})">${MARK}</g>
    </svg>`;
}

async function drawIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [outputFile, size, background, markScale] of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(createSvg(background, markScale));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, outputFile),
      omitBackground: true,
    });
  }
  await browser.close();
}

drawIcons();
