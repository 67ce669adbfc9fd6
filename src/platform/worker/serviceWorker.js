import { Mutex } from 'async-mutex';
import { resolveLanguage } from '../../i18n/languages';
import { buildGenericNotification } from '../../notifications/messageContent';
import { createRuntime } from '../../runtime/runtime';
import { SECOND_MS } from '../../utils/durations';
import { ACTIVATE_UPDATE, NOTIFICATION_RESPONSE } from '../workerMessages.web';
import { precacheApp } from './precache';
import { createWorkerServices } from './workerServices';

/** A suspended tab can hold the storage lock indefinitely. */
const START_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves when `runtime` has started, or after `START_TIMEOUT_MS`. */
function startWithTimeout({ i18n, services: { clock, locale }, start }) {
  return new Promise(resolve => {
    const cancelTimeout = clock.startTimer(() => {
      // The saved language can't be read without the lock.
      const languageCode = resolveLanguage(null, locale.getLanguageTags());
      resolve(i18n.changeLanguage(languageCode));
    }, START_TIMEOUT_MS);
    start().then(cancelTimeout).then(resolve);
  });
}

function listTabs() {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

/** Passes `response` to the most recently focused tab, or to a new one. */
async function openApp(response) {
  const [existingTab] = await listTabs();
  const tab = existingTab ?? (await self.clients.openWindow('/'));
  try {
    // Focus comes first, because only a focused tab can write to the clipboard.
    await existingTab?.focus();
  } finally {
    tab?.postMessage({ type: NOTIFICATION_RESPONSE, response });
  }
}

/** Other tabs still need the files of the version that they loaded. */
async function activateIfOnlyTab() {
  if ((await listTabs()).length === 1) {
    await self.skipWaiting();
  }
}

/**
 * Adds the service worker's event listeners.
 *
 * @param {Parameters<typeof createWorkerServices>[0]} createFirebase Called once per event.
 */
export function startServiceWorker(createFirebase) {
  const mutex = new Mutex();

  /** Runs `callback` with a started runtime, and stops it so that the worker can go idle. */
  function runWithRuntime(callback) {
    return mutex.runExclusive(async () => {
      const { services, closeFirebase, dispatchResponse, dispatchWake } =
        createWorkerServices(createFirebase);
      const runtime = createRuntime(services);
      try {
        await startWithTimeout(runtime);
        const isReady = runtime.store.getState().notifier !== null;
        await callback({ runtime, isReady, dispatchResponse, dispatchWake });
      } finally {
        runtime.stop();
        await closeFirebase();
      }
    });
  }

  function handlePush() {
    return runWithRuntime(({ runtime, isReady, dispatchWake }) =>
      isReady
        ? dispatchWake({ source: 'push' })
        : runtime.services.notifications.showNotification(
            buildGenericNotification(runtime, 'syncFailed'),
          ),
    );
  }

  /** The sync uploads the push token and any read marker before the runtime stops. */
  function syncInBackground(response) {
    return runWithRuntime(
      async ({ isReady, dispatchResponse, dispatchWake }) => {
        if (!isReady) {
          return;
        }
        if (response) {
          await dispatchResponse(response);
        }
        await dispatchWake({ source: 'refresh' });
      },
    );
  }

  function handleNotificationClick({ notification, action }) {
    notification.close();
    const response = {
      notification: notification.data,
      actionId: action || 'open',
      opensApp: action !== 'mark_read',
    };
    return response.opensApp ? openApp(response) : syncInBackground(response);
  }

  async function handleSubscriptionChange({
    oldSubscription,
    newSubscription,
  }) {
    if (oldSubscription && !newSubscription) {
      await self.registration.pushManager.subscribe(oldSubscription.options);
    }
    await syncInBackground();
  }

  async function handleMessage({ data }) {
    if (data?.type === ACTIVATE_UPDATE) {
      await activateIfOnlyTab();
    }
  }

  const handlers = {
    push: handlePush,
    notificationclick: handleNotificationClick,
    pushsubscriptionchange: handleSubscriptionChange,
    message: handleMessage,
    activate: () => self.clients.claim(),
  };
  for (const [eventType, handleEvent] of Object.entries(handlers)) {
    self.addEventListener(eventType, event =>
      event.waitUntil(handleEvent(event)),
    );
  }
  precacheApp();
}
