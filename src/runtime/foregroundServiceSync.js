import { shallow } from 'zustand/vanilla/shallow';
import { getErrorCode } from '../utils/AppError';

/** Returns why the service must run, or null when it must not. */
function getServiceMode({ sharer, receiver, hasPendingUnlinks }) {
  if (sharer) {
    const { devices, isPaused } = sharer.store.getState();
    const deviceCount = devices.filter(device => !device.isBroken).length;
    if (deviceCount > 0) {
      return isPaused
        ? { name: 'paused', action: 'resume', deviceCount }
        : { name: 'sharing', action: 'pause', deviceCount };
    }
  }
  if (['pending', 'active'].includes(receiver?.store.getState().link.status)) {
    return { name: 'receiving', action: null };
  }
  return hasPendingUnlinks ? { name: 'unlinking', action: null } : null;
}

/** @returns {import('../types/SmsTypes').ServiceNotification} */
function createNotification({ name, action, deviceCount }, i18n) {
  return {
    channelName: i18n.t('service.channelName'),
    title: i18n.t(`service.${name}Title`, { count: deviceCount }),
    body: i18n.t(`service.${name}Body`),
    action,
    actionLabel: action && i18n.t(`service.${action}`),
  };
}

/**
 * Runs Android's foreground service while a working link or a pending unlink
 * exists, and keeps its notification current.
 *
 * @param {import('../types/RuntimeTypes').Runtime} runtime Its links must be loaded.
 * @returns {() => void} Stops watching, and leaves the service as it is.
 */
export function startForegroundServiceSync({ store, i18n, services }) {
  const { foregroundService, visibility, logger } = services;
  /** Null when the service is stopped; undefined when its state is unknown. */
  let appliedNotification;
  let roleStore;
  let unsubscribeFromRole;

  async function syncService() {
    const mode = getServiceMode(store.getState());
    const notification = mode && createNotification(mode, i18n);
    if (shallow(notification, appliedNotification)) {
      return;
    }
    appliedNotification = notification;
    try {
      await (notification
        ? foregroundService.startService(notification)
        : foregroundService.stopService());
    } catch (error) {
      appliedNotification = undefined;
      logger.logWarning('foreground_service_failed', {
        code: getErrorCode(error),
      });
    }
  }

  function handleRuntimeState({ sharer, receiver }) {
    const currentRoleStore = (sharer ?? receiver)?.store;
    if (currentRoleStore !== roleStore) {
      unsubscribeFromRole?.();
      roleStore = currentRoleStore;
      unsubscribeFromRole = roleStore?.subscribe(syncService);
    }
    syncService();
  }

  // Android may have refused a start in the background, but allows one now.
  function handleVisibility(isVisible) {
    if (isVisible) {
      appliedNotification = undefined;
      syncService();
    }
  }

  const unsubscribeFromRuntime = store.subscribe(handleRuntimeState);
  const unsubscribeFromVisibility = visibility.onChange(handleVisibility);
  i18n.on('languageChanged', syncService);
  handleRuntimeState(store.getState());

  return () => {
    unsubscribeFromRuntime();
    unsubscribeFromVisibility();
    unsubscribeFromRole?.();
    i18n.off('languageChanged', syncService);
  };
}
