const { firestore } = require('../support/adminFirestore');
const { openDevicePage, receiveSms } = require('./support/devices');
const { expect, test } = require('./support/fixtures');
const {
  clickNotification,
  deliverPush,
  listNotifications,
  waitForServiceWorker,
} = require('./support/serviceWorker');

const SENDER_NAME = 'Amina Khan';
const SMS = { address: '+12025550119', body: 'Landed safely' };
const SMS_NOTIFICATION = { title: SENDER_NAME, body: SMS.body, silent: false };

/** Longer than the receiver's sync timeout. */
const FAILED_SYNC_TIMEOUT_MS = 45_000;

test.use({ receiverContextOptions: { permissions: ['notifications'] } });

async function getChannel(sharerPage) {
  const channelId = await sharerPage.evaluate(
    () =>
      window.devDevice.runtime.store.getState().sharer.store.getState()
        .devices[0].channelId,
  );
  return firestore.doc(`channels/${channelId}`);
}

async function countUploadedMessages(sharerPage) {
  const envelopes = (await getChannel(sharerPage)).collection('envelopes');
  return (await envelopes.where('type', '==', 'sms_in').get()).size;
}

/** Closes the receiver's only tab, and leaves `SMS` waiting on the relay. */
async function uploadWithoutTab({ sharerPage, receiverPage }) {
  const worker = await waitForServiceWorker(receiverPage);
  await receiverPage.close();
  await receiveSms(sharerPage, SMS);
  await expect.poll(() => countUploadedMessages(sharerPage)).toBe(1);
  return { worker, context: receiverPage.context() };
}

async function pushWithoutTab(linkedPair) {
  const { worker, context } = await uploadWithoutTab(linkedPair);
  await deliverPush(context);
  await expect.poll(() => listNotifications(worker)).toHaveLength(1);
  return { worker, context };
}

async function notifyFromTab({ sharerPage, receiverPage }) {
  const worker = await waitForServiceWorker(receiverPage);
  await receiveSms(sharerPage, SMS);
  await expect
    .poll(() => listNotifications(worker))
    .toEqual([SMS_NOTIFICATION]);
  return worker;
}

test.describe('with no tab open', () => {
  test("a push shows the sender's name and the text", async ({
    linkedPair,
  }) => {
    const { worker } = await pushWithoutTab(linkedPair);

    expect(await listNotifications(worker)).toEqual([SMS_NOTIFICATION]);
  });

  test('the app has a pushed message exactly once', async ({ linkedPair }) => {
    const { context } = await pushWithoutTab(linkedPair);

    const page = await openDevicePage(context, 'receiver');
    await page.evaluate(() =>
      window.devDevice.runtime.store.getState().receiver.syncMessages(),
    );

    await expect(page.getByLabel('1 unread text').first()).toBeVisible();
    await page.getByText(SENDER_NAME).click();
    await expect(
      page.getByRole('textbox', { name: 'Text message' }),
    ).toBeVisible();
    await expect(
      page.getByText(SMS.body).filter({ visible: true }),
    ).toHaveCount(1);
  });

  test('the worker acknowledges each push and handles the next', async ({
    linkedPair,
  }) => {
    const { sharerPage } = linkedPair;
    const { worker, context } = await pushWithoutTab(linkedPair);
    await expect.poll(() => countUploadedMessages(sharerPage)).toBe(0);
    await receiveSms(sharerPage, { ...SMS, body: 'In a taxi' });
    await expect.poll(() => countUploadedMessages(sharerPage)).toBe(1);

    await deliverPush(context);

    await expect
      .poll(() => listNotifications(worker))
      .toMatchObject([{ body: `In a taxi\n${SMS.body}` }]);
  });

  test('a push shows a generic notification when the relay is unreachable', async ({
    linkedPair,
  }) => {
    const { worker, context } = await uploadWithoutTab(linkedPair);
    await context.route('http://worker.localhost:*/**', route => route.abort());

    await deliverPush(context);

    await expect
      .poll(() => listNotifications(worker), {
        timeout: FAILED_SYNC_TIMEOUT_MS,
      })
      .toMatchObject([{ title: 'You may have a new text' }]);
  });

  test('Mark as read reads the conversation', async ({ linkedPair }) => {
    const { worker, context } = await pushWithoutTab(linkedPair);

    await clickNotification(worker, 'mark_read');

    const page = await openDevicePage(context, 'receiver');
    await expect(page.getByText(SENDER_NAME)).toBeVisible();
    await expect(page.getByLabel('1 unread text')).toHaveCount(0);
  });
});

test.describe('with a tab open', () => {
  test('a push shows a generic notification while the tab holds the storage lock', async ({
    linkedPair: { receiverPage },
  }) => {
    const worker = await waitForServiceWorker(receiverPage);
    await receiverPage.evaluate(() => {
      const { storage } = window.devDevice.runtime.services;
      storage.runExclusive(() => new Promise(() => {}));
    });

    await deliverPush(receiverPage.context());

    await expect
      .poll(() => listNotifications(worker), {
        timeout: FAILED_SYNC_TIMEOUT_MS,
      })
      .toMatchObject([{ title: 'You may have a new text' }]);
  });

  test('a push silently repeats the notification that the tab has shown', async ({
    linkedPair,
  }) => {
    const worker = await notifyFromTab(linkedPair);

    await deliverPush(linkedPair.receiverPage.context());

    await expect
      .poll(() => listNotifications(worker))
      .toEqual([{ ...SMS_NOTIFICATION, silent: true }]);
  });

  test('a click on a notification opens its conversation', async ({
    linkedPair,
  }) => {
    const worker = await notifyFromTab(linkedPair);

    await clickNotification(worker);

    await expect(
      linkedPair.receiverPage.getByRole('textbox', { name: 'Text message' }),
    ).toBeVisible();
  });

  test('reading a conversation dismisses its notification', async ({
    linkedPair,
  }) => {
    const worker = await notifyFromTab(linkedPair);

    await linkedPair.receiverPage.getByText(SENDER_NAME).click();

    await expect.poll(() => listNotifications(worker)).toEqual([]);
  });
});

test('the app starts offline with its stored messages', async ({
  linkedPair,
}) => {
  const { receiverPage } = linkedPair;
  await notifyFromTab(linkedPair);
  await receiverPage.context().setOffline(true);

  const response = await receiverPage.reload();

  expect(response.fromServiceWorker()).toBe(true);
  await expect(receiverPage.getByText(SMS.body)).toBeVisible();
});
