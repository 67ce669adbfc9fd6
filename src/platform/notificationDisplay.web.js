/** A tab holds a shared Web Lock with this prefix while it shows a conversation. */
const VISIBLE_LOCK_PREFIX = 'textferry-visible:';

function isPermitted() {
  return self.Notification?.permission === 'granted';
}

function convertNotification(notification) {
  return {
    tag: notification.tag,
    body: notification.body,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge-96.png',
    silent: notification.isSilent,
    renotify: !notification.isSilent,
    // The Notifications standard has no text input.
    actions: notification.actions
      .filter(action => !action.textInput)
      .map(action => ({ action: action.id, title: action.label })),
    data: notification,
  };
}

/**
 * The part of NotificationService that tabs and the service worker share.
 *
 * @param {() => Promise<ServiceWorkerRegistration>} getRegistration
 */
export function createNotificationDisplay(getRegistration) {
  let releaseVisibleLock = null;

  async function getBrowserNotifications(filter) {
    return isPermitted()
      ? (await getRegistration()).getNotifications(filter)
      : [];
  }

  return {
    async showNotification(notification) {
      if (isPermitted()) {
        const registration = await getRegistration();
        await registration.showNotification(
          notification.title,
          convertNotification(notification),
        );
      }
    },
    async dismissNotification(tag) {
      const browserNotifications = await getBrowserNotifications({ tag });
      browserNotifications.forEach(notification => notification.close());
    },
    async listNotifications() {
      const browserNotifications = await getBrowserNotifications();
      return browserNotifications.map(({ data }) => data).filter(Boolean);
    },
    setVisibleKey(conversationKey) {
      releaseVisibleLock?.();
      if (conversationKey !== null) {
        const released = new Promise(resolve => {
          releaseVisibleLock = resolve;
        });
        navigator.locks.request(
          VISIBLE_LOCK_PREFIX + conversationKey,
          { mode: 'shared' },
          () => released,
        );
      }
    },
    async listVisibleKeys() {
      const { held } = await navigator.locks.query();
      return held
        .filter(lock => lock.name.startsWith(VISIBLE_LOCK_PREFIX))
        .map(lock => lock.name.slice(VISIBLE_LOCK_PREFIX.length));
    },
  };
}
