const spanishTranslation = require('../../src/i18n/locales/es.json');
const { getDeviceUrl, receiveSms, runCommand } = require('./support/devices');
const { expect, test } = require('./support/fixtures');

const ROLE_CHUNK_URL = '**/roleChunk-*.js';
const FIREBASE_CHUNK_URL = '**/loadRelayClient-*.js';
const QR_CHUNK_URL = '**/jsQR-*.js';
const SPANISH_CHUNK_URL = '**/es-*.js';
const LOAD_ERROR_TITLE = "Couldn't finish loading";

// The service worker would answer the blocked requests from its cache.
test.use({
  serviceWorkers: 'block',
  receiverContextOptions: { serviceWorkers: 'block' },
});

const getCodeField = page => page.getByRole('textbox', { name: 'Link code' });

function blockRequests(page, url) {
  return page.route(url, route => route.abort());
}

/** Leaves requests pending until the returned function is called. */
async function delayRequests(page, url) {
  let resumeRequests;
  const resumption = new Promise(resolve => {
    resumeRequests = resolve;
  });
  await page.route(url, route => resumption.then(() => route.continue()));
  return resumeRequests;
}

async function submitCode(page, linkCode) {
  await getCodeField(page).fill(linkCode);
  await getCodeField(page).press('Enter');
}

test('shows Link Paste while the icon font is loading', async ({ page }) => {
  await delayRequests(page, '**/*.ttf');

  await page.goto(getDeviceUrl('receiver'), { waitUntil: 'commit' });

  await expect(getCodeField(page)).toBeVisible();
});

test('redeems a code that was submitted before the role chunk arrived', async ({
  openDevice,
  page,
}) => {
  const { fullCode } = await runCommand(
    await openDevice('sharer'),
    'showLinkCode',
  );
  const resumeRequests = await delayRequests(page, ROLE_CHUNK_URL);
  await page.goto(getDeviceUrl('receiver'), { waitUntil: 'commit' });
  await submitCode(page, fullCode);

  resumeRequests();

  await expect(page).toHaveURL(/\/link\/check$/);
});

for (const chunkUrl of [ROLE_CHUNK_URL, FIREBASE_CHUNK_URL]) {
  test(`reports a failed ${chunkUrl} when a code is submitted`, async ({
    page,
  }) => {
    await blockRequests(page, chunkUrl);
    await page.goto(getDeviceUrl('receiver'));

    await submitCode(page, 'ABCD');

    await expect(page.getByText(LOAD_ERROR_TITLE)).toBeVisible();
  });
}

test('reports a failed QR chunk when the scanner is opened', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => new MediaStream();
  });
  await blockRequests(page, QR_CHUNK_URL);
  await page.goto(getDeviceUrl('receiver'));

  await page.getByRole('button', { name: 'Scan with the camera' }).click();

  await expect(page.getByText(LOAD_ERROR_TITLE)).toBeVisible();
});

test.describe('after a new deployment', () => {
  const NEW_PAGE = {
    contentType: 'text/html',
    body: '<title>New version</title><script src="/_expo/new.js"></script>',
  };
  const MISSING_CHUNK_RESPONSES = {
    'status 404': { status: 404 },
    'index.html': NEW_PAGE,
  };

  for (const [name, response] of Object.entries(MISSING_CHUNK_RESPONSES)) {
    test(`reloads when the host answers a chunk with ${name}`, async ({
      page,
    }) => {
      await page.route(FIREBASE_CHUNK_URL, async chunkRoute => {
        await page.route(page.url(), route => route.fulfill(NEW_PAGE));
        await chunkRoute.fulfill(response);
      });

      await page.goto(getDeviceUrl('receiver'), { waitUntil: 'commit' });

      await expect(page).toHaveTitle('New version');
    });
  }
});

test('keeps the typed code while a failed role chunk is retried', async ({
  page,
}) => {
  await blockRequests(page, ROLE_CHUNK_URL);
  await Promise.all([
    page.waitForRequest(ROLE_CHUNK_URL),
    page.goto(getDeviceUrl('receiver')),
  ]);
  await getCodeField(page).fill('ABCD');

  await page.unroute(ROLE_CHUNK_URL);
  await page.evaluate(() => window.devDevice.runtime.start());

  await expect(getCodeField(page)).toHaveValue('ABCD');
});

test('opens a linked browser once its failed role chunk loads', async ({
  linkedPair: { sharerPage, receiverPage },
}) => {
  await blockRequests(receiverPage, ROLE_CHUNK_URL);
  await receiverPage.reload();
  await expect(receiverPage.getByText(LOAD_ERROR_TITLE)).toBeVisible();
  await receiveSms(sharerPage, { address: 'NorthBank', body: 'Hello' });

  await receiverPage.unroute(ROLE_CHUNK_URL);

  await expect(receiverPage.getByText('Hello')).toBeVisible();
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es' });

  test('shows English until a failed translation loads', async ({ page }) => {
    await blockRequests(page, SPANISH_CHUNK_URL);
    await page.goto(getDeviceUrl('receiver'));
    await expect(getCodeField(page)).toBeVisible();

    await page.unroute(SPANISH_CHUNK_URL);

    await expect(page.getByRole('textbox')).toHaveAccessibleName(
      spanishTranslation.linkPaste.field,
    );
  });
});
