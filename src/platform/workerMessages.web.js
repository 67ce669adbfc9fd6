/** From the service worker to a tab: `{ type, response }`. */
export const NOTIFICATION_RESPONSE = 'notification_response';

/** From a tab that has just loaded to a waiting service worker: `{ type }`. */
export const ACTIVATE_UPDATE = 'activate_update';
