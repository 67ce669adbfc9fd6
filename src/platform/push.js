/**
 * Android needs no wake, because the foreground service keeps the receiver
 * connected. An Expo task must not run beside that service: when the task
 * ends, expo-task-manager can destroy the JavaScript runtime.
 *
 * @returns {import('../types/NotificationTypes').PushService}
 */
export function createPushService() {
  return { register: async () => null, onWake: () => () => {} };
}
