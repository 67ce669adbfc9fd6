import { createDispatcher } from '../notifications/dispatcher';
import { createNotificationDisplay } from './notificationDisplay.web';
import { NOTIFICATION_RESPONSE } from './workerMessages.web';

/**
 * A tab's notifications. The service worker receives the taps and forwards
 * those that open the app.
 *
 * @returns {import('../types/NotificationTypes').NotificationService}
 */
export function createNotificationService() {
  const responses = createDispatcher();
  navigator.serviceWorker?.addEventListener('message', ({ data }) => {
    if (data?.type === NOTIFICATION_RESPONSE) {
      responses.dispatchEvent(data.response);
    }
  });

  return {
    ...createNotificationDisplay(() => navigator.serviceWorker.ready),
    onResponse: responses.setHandler,
  };
}
