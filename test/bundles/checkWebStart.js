const assert = require('node:assert/strict');
const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const sirv = require('sirv');
const { getLaunchOptions } = require('../browser/support/chromium');
const { recordInitialScripts } = require('./initialScripts');

const TIMEOUT_MS = 60_000;
const FIREBASE_URL_PATTERN =
  /^https:\/\/((firestore|identitytoolkit|securetoken)\.googleapis\.com|[\w-]+\.cloudfunctions\.net)\//;

/** Fails every DNS lookup, also those that request routing doesn't cover. */
const LOOPBACK_ONLY_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

/** Returns the headers that `_headers` sets for every path. */
function readCommonHeaders(webDirectory) {
  const [commonRule] = readFileSync(
    path.join(webDirectory, '_headers'),
    'utf8',
  ).split('\n/');
  return [...commonRule.matchAll(/^ +([\w-]+): (.+)$/gm)].map(
    ([, name, value]) => [name, value],
  );
}

async function startServer(webDirectory) {
  const headers = new Map(readCommonHeaders(webDirectory));
  const server = createServer(
    sirv(webDirectory, {
      single: true,
      setHeaders: response => response.setHeaders(headers),
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Returns an array that collects violations, errors and third-party requests. */
async function recordProblems(page, origin) {
  const problems = [];
  page.on('pageerror', error => problems.push(`uncaught ${error}`));
  await page.exposeFunction('reportViolation', text => problems.push(text));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event =>
      window.reportViolation(
        `${event.effectiveDirective} blocked ${event.blockedURI}`,
      ),
    ),
  );
  await page.context().route(
    url => url.origin !== origin,
    route => {
      const url = route.request().url();
      if (!FIREBASE_URL_PATTERN.test(url)) {
        problems.push(`request to ${url}`);
      }
      return route.abort();
    },
  );
  return problems;
}

async function loadLinkPaste(page, origin) {
  // The sign-in request shows that the Firebase chunk has loaded and run.
  await Promise.all([
    page.waitForRequest(FIREBASE_URL_PATTERN),
    page.goto(origin),
  ]);
  await page.getByRole('textbox', { name: 'Link code' }).waitFor();
  await page
    .locator('meta[http-equiv="Content-Security-Policy"]')
    .waitFor({ state: 'attached' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/**
 * Opens the production web build in Chromium, with every other host blocked.
 * Returns the gzipped kilobytes of script requested before the first screen.
 */
async function checkWebStart(webDirectory) {
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    args: LOOPBACK_ONLY_ARGUMENTS,
  });
  const server = await startServer(webDirectory);
  try {
    const origin = `http://127.0.0.1:${server.address().port}`;
    const page = await browser.newPage({ locale: 'en-US' });
    page.setDefaultTimeout(TIMEOUT_MS);
    const problems = await recordProblems(page, origin);
    const measureKilobytes = await recordInitialScripts(page, webDirectory);
    await loadLinkPaste(page, origin).catch(error =>
      problems.push(error.message),
    );
    assert.ok(problems.length === 0, problems.join('\n'));
    return await measureKilobytes();
  } finally {
    await browser.close();
    server.close();
  }
}

module.exports = { checkWebStart };
