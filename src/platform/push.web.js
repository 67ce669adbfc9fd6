import { base64urlnopad } from '@scure/base';

function getServerKey(subscription) {
  return base64urlnopad.encode(
    new Uint8Array(subscription.options.applicationServerKey),
  );
}

/**
 * Subscribes to Web Push. Pushes wake only the service worker, because an
 * open tab has its own Firestore listener.
 *
 * @returns {import('../types/NotificationTypes').PushService}
 */
export function createPushService() {
  const vapidPublicKey = process.env.EXPO_PUBLIC_VAPID_PUBLIC_KEY;

  return {
    async register() {
      if (self.Notification?.permission !== 'granted') {
        return null;
      }
      const { pushManager } = await navigator.serviceWorker.ready;
      const previous = await pushManager.getSubscription();
      // `subscribe` rejects while a subscription with another key exists.
      if (previous && getServerKey(previous) !== vapidPublicKey) {
        await previous.unsubscribe();
      }
      return JSON.stringify(
        await pushManager.subscribe({
          userVisibleOnly: true,
          applicationServerKey: vapidPublicKey,
        }),
      );
    },
    onWake: () => () => {},
  };
}
