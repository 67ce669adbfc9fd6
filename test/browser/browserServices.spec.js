const { receiveSms, runCommand } = require('./support/devices');
const { expect, test } = require('./support/fixtures');

const USER_LOOKUP_URL = /accounts:lookup/;
const MAC_CHROME_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

/** Runs in the page. Returns the entries of a database, with each CryptoKey described. */
async function dumpDatabase(databaseName) {
  const getResult = request =>
    new Promise(resolve =>
      request.addEventListener('success', () => resolve(request.result)),
    );
  const database = await getResult(indexedDB.open(databaseName));
  const store = database.transaction('entries').objectStore('entries');
  const [keys, values] = await Promise.all(
    [store.getAllKeys(), store.getAll()].map(getResult),
  );
  return {
    keys,
    values: values.map(value =>
      value.key ? { isExtractable: value.key.extractable } : value,
    ),
  };
}

/** Runs in the page. Replaces the webcam with one that shows a PNG image. */
function installWebcam(pngBytes) {
  navigator.mediaDevices.enumerateDevices = async () => [
    { kind: 'videoinput' },
  ];
  navigator.mediaDevices.getUserMedia = async () => {
    const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
    const canvas = document.createElement('canvas');
    canvas.width = image.width;
    canvas.height = image.height;
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
    return canvas.captureStream();
  };
}

test('names the device after its browser and system', async ({
  openDevice,
}) => {
  const page = await openDevice('receiver', {
    userAgent: MAC_CHROME_USER_AGENT,
  });

  const settings = await page.evaluate(
    () => window.devDevice.runtime.store.getState().settings,
  );

  expect(settings.deviceName).toBe('Chrome on Mac');
});

test('stores secrets only under non-extractable keys', async ({
  linkedPair,
}) => {
  const { values } = await linkedPair.receiverPage.evaluate(
    dumpDatabase,
    'textferry-secrets',
  );

  expect(new Set(values.map(value => value.isExtractable))).toEqual(
    new Set([false]),
  );
});

test('stores no readable body, address or name in IndexedDB', async ({
  linkedPair,
}) => {
  const { sharerPage, receiverPage } = linkedPair;
  await receiveSms(sharerPage, {
    address: '+12025550119',
    body: 'Landed safely',
  });
  await expect(receiverPage.getByText('Amina Khan')).toBeVisible();

  const dump = await receiverPage.evaluate(dumpDatabase, 'textferry');

  expect(JSON.stringify(dump)).not.toMatch(
    /Landed safely|2025550119|Amina Khan/,
  );
});

test('keeps the link when Auth answers with a server error at start', async ({
  linkedPair: { sharerPage, receiverPage },
}) => {
  await receiverPage.context().route(USER_LOOKUP_URL, route =>
    route.fulfill({
      status: 503,
      json: { error: { message: 'UNAVAILABLE' } },
    }),
  );
  const lookupResponse = receiverPage.waitForResponse(
    response => response.status() === 503,
  );

  await receiverPage.reload();
  await lookupResponse;
  await receiveSms(sharerPage, { address: 'NorthBank', body: 'Hello' });

  await expect(receiverPage.getByText('Hello')).toBeVisible();
});

test("links by scanning the sharer's QR code with a webcam", async ({
  openDevice,
}) => {
  const sharerPage = await openDevice('sharer');
  const receiverPage = await openDevice('receiver');
  await runCommand(sharerPage, 'showLinkCode');
  await sharerPage.reload();
  await sharerPage.getByRole('button', { name: 'Continue' }).click();
  const qrImage = await sharerPage
    .getByRole('img', { name: 'QR' })
    .screenshot();
  await receiverPage.addInitScript(installWebcam, [...qrImage]);
  await receiverPage.reload();

  await receiverPage
    .getByRole('button', { name: 'Scan with the camera' })
    .click();

  await expect(
    receiverPage.getByText('Does your SIM phone show this number?'),
  ).toBeVisible();
});
