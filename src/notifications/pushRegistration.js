import { createTaskQueue } from './taskQueue';

/** Tracks the notification permission, and keeps the link's push token current. */
export function startPushRegistration({
  runtime,
  receiver,
  onPermissionStatus,
}) {
  const { logger, network, permissions, push, visibility } = runtime.services;
  // Separate queues, because `push.register` can wait on the network.
  const permissionQueue = createTaskQueue(logger);
  const tokenQueue = createTaskQueue(logger);

  async function registerToken() {
    if (receiver.store.getState().link.status === 'active') {
      receiver.setPushToken(await push.register());
    }
  }

  function applyPermissionStatus(permissionStatus) {
    onPermissionStatus(permissionStatus);
    tokenQueue.enqueueTask(registerToken);
  }

  function refreshRegistration() {
    permissionQueue.enqueueTask(async () =>
      applyPermissionStatus(await permissions.getStatus('notifications')),
    );
  }

  const stopCallbacks = [
    permissionQueue.stop,
    tokenQueue.stop,
    visibility.onChange(isVisible => isVisible && refreshRegistration()),
    network.onChange(isOnline => isOnline && refreshRegistration()),
    receiver.store.subscribe(({ link }, previous) => {
      if (link.status !== previous.link.status) {
        refreshRegistration();
      }
    }),
  ];
  refreshRegistration();

  return {
    async requestPermission() {
      applyPermissionStatus(
        await permissions.requestPermission('notifications'),
      );
    },
    stop: () => stopCallbacks.forEach(callback => callback()),
  };
}
