import { getErrorCode } from '../utils/AppError';
import { buildUnlinkedAlert } from './alertContent';
import { buildGenericNotification } from './messageContent';

/**
 * Returns the wake path of every platform. The receiver fetches, decrypts and
 * stores; its `onMessagesReceived` event has queued the notifications by the
 * time `syncMessages` settles.
 */
export function createWakeHandler({ runtime, receiver, enqueueTask }) {
  const { notifications, logger } = runtime.services;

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

  async function showFallbackIfNeeded({ isSynced, earlierIds }) {
    const shownNotifications = await notifications.listNotifications();
    if (shownNotifications.every(({ id }) => earlierIds.includes(id))) {
      await notifications.showNotification(
        buildFallback({ isSynced, shownNotifications }),
      );
    }
  }

  return async function handleWake({ source }) {
    const earlierIds = (await notifications.listNotifications()).map(
      ({ id }) => id,
    );
    const isSynced = await trySyncMessages();
    await enqueueTask(async () => {
      if (source === 'push') {
        await showFallbackIfNeeded({ isSynced, earlierIds });
      }
    });
  };
}
