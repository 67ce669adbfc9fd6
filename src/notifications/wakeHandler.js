import { getErrorCode } from '../utils/AppError';
import { SECOND_MS } from '../utils/durations';
import { buildUnlinkedAlert } from './alertContent';
import { buildGenericNotification } from './messageContent';

/** The purge retries until it succeeds, so a wake waits only this long for it. */
const PURGE_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Returns the handler for `PushService.onWake`. `receiver.syncMessages` fetches,
 * decrypts and stores, and its `onMessagesReceived` event queues the notifications.
 */
export function createWakeHandler({ runtime, receiver, enqueueTask }) {
  const { clock, logger, notifications } = runtime.services;

  async function trySyncMessages() {
    try {
      await receiver.syncMessages();
      return true;
    } catch (error) {
      logger.logWarning('wake_sync_failed', { code: getErrorCode(error) });
      return false;
    }
  }

  function buildFallback({ isSynced, shownNotifications }) {
    if (receiver.store.getState().link.status === 'none') {
      return { ...buildUnlinkedAlert(runtime), isSilent: true };
    }
    if (!isSynced) {
      return buildGenericNotification(runtime, 'syncFailed');
    }
    // An open tab can store and announce a message before its push arrives.
    const [newest] = [...shownNotifications].sort(
      (first, second) => second.createdAt - first.createdAt,
    );
    return newest
      ? { ...newest, isSilent: true }
      : buildGenericNotification(runtime, 'upToDate');
  }

  /** Browsers revoke a subscription whose pushes show no new notification. */
  async function showFallbackIfNeeded({ isSynced, earlierIds }) {
    const shownNotifications = await notifications.listNotifications();
    if (shownNotifications.some(({ id }) => !earlierIds.includes(id))) {
      return;
    }
    const fallback = buildFallback({ isSynced, shownNotifications });
    await notifications.showNotification(fallback);
    // While a conversation is in view, the required notification need not stay on display.
    const visibleKeys = await notifications.listVisibleKeys();
    if (fallback.kind === 'generic' && visibleKeys.length > 0) {
      await notifications.dismissNotification(fallback.tag);
    }
  }

  function waitForPurgeOrTimeout() {
    return new Promise(resolve => {
      const cancelTimeout = clock.startTimer(resolve, PURGE_TIMEOUT_MS);
      receiver.waitForPurge().then(cancelTimeout).then(resolve);
    });
  }

  return async function handleWake({ source }) {
    const earlierIds = (await notifications.listNotifications()).map(
      ({ id }) => id,
    );
    const isSynced = await trySyncMessages();
    // For any `source`, this also waits for the notifications that the sync queued.
    await enqueueTask(async () => {
      if (source === 'push') {
        await showFallbackIfNeeded({ isSynced, earlierIds });
      }
    });
    await waitForPurgeOrTimeout();
  };
}
