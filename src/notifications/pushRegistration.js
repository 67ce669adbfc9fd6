import { createTaskQueue } from './taskQueue';

/** Tracks the notification permission, and keeps the link's push token current. */
export function startPushRegistration({
  runtime,
  receiver,
  scope,
  onPermissionStatus,
}) {
  const { logger, network, permissions, push, visibility } = runtime.services;
  // Separate queues, because `push.register` can wait on the network.
  const enqueuePermissionTask = createTaskQueue(scope, logger);
  const enqueueTokenTask = createTaskQueue(scope, logger);

  async function registerToken() {
    if (receiver.store.getState().link.status === 'active') {
      receiver.setPushToken(await push.register());
    }
  }

  function applyPermissionStatus(permissionStatus) {
    onPermissionStatus(permissionStatus);
    enqueueTokenTask(registerToken);
  }

  function refreshRegistration() {
    enqueuePermissionTask(async () =>
      applyPermissionStatus(await permissions.getStatus('notifications')),
    );
  }

  const unsubscribers = [
    visibility.onChange(isVisible => isVisible && refreshRegistration()),
    network.onChange(isOnline => isOnline && refreshRegistration()),
    receiver.store.subscribe(({ link }, previous) => {
      if (link.status !== previous.link.status) {
        refreshRegistration();
      }
    }),
  ];
  unsubscribers.forEach(scope.addCleanup);
  refreshRegistration();

  return {
    async requestPermission() {
      applyPermissionStatus(
        await permissions.requestPermission('notifications'),
      );
    },
  };
}
