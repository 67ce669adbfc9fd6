const { getDeviceUrl } = require('./devices');

const RECEIVER_URL = getDeviceUrl('receiver');

/** Resolves once the worker has cached the app and controls `page`. */
async function waitForServiceWorker(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  return page.context().serviceWorkers()[0];
}

/** Delivers a push through DevTools, from a blank tab. No push service is involved. */
async function deliverPush(context) {
  const blankPage = await context.newPage();
  const session = await context.newCDPSession(blankPage);
  const registrationId = new Promise(resolve =>
    session.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations }) => {
        const registration = registrations.find(
          ({ scopeURL }) => scopeURL === RECEIVER_URL,
        );
        if (registration) {
          resolve(registration.registrationId);
        }
      },
    ),
  );
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(RECEIVER_URL).origin,
    registrationId: await registrationId,
    data: JSON.stringify({ linkId: 'link-id' }),
  });
  await blankPage.close();
}

function listNotifications(worker) {
  return worker.evaluate(async () =>
    (await self.registration.getNotifications()).map(
      ({ title, body, silent }) => ({ title, body, silent }),
    ),
  );
}

/** Dispatches a synthetic click, which lacks the user activation that `focus` needs. */
function clickNotification(worker, actionId = '') {
  return worker.evaluate(async action => {
    const [notification] = await self.registration.getNotifications();
    const event = new self.NotificationEvent('notificationclick', {
      notification,
      action,
    });
    const handlerResults = [];
    event.waitUntil = promise => handlerResults.push(promise);
    self.dispatchEvent(event);
    await Promise.allSettled(handlerResults);
  }, actionId);
}

module.exports = {
  clickNotification,
  deliverPush,
  listNotifications,
  waitForServiceWorker,
};
