import { closeCamera, openCamera } from './camera.web';

/** After a refusal, a browser never prompts again. */
const STATUS_BY_BROWSER_STATE = {
  default: 'undetermined',
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

async function getNotificationStatus() {
  return 'Notification' in self
    ? STATUS_BY_BROWSER_STATE[Notification.permission]
    : 'unavailable';
}

async function requestNotifications() {
  await self.Notification?.requestPermission();
  return getNotificationStatus();
}

async function getCameraStatus() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(device => device.kind === 'videoinput')) {
    return 'unavailable';
  }
  // Firefox before 132 and Safari before 16 can't query this permission.
  const permission = await navigator.permissions
    ?.query({ name: 'camera' })
    .catch(() => null);
  return STATUS_BY_BROWSER_STATE[permission?.state ?? 'prompt'];
}

async function requestCamera() {
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
  }
}

const ACCESSORS = {
  camera: { getStatus: getCameraStatus, showPrompt: requestCamera },
  notifications: {
    getStatus: getNotificationStatus,
    showPrompt: requestNotifications,
  },
};

/** @returns {import('../types/ServiceTypes').PermissionService} */
export function createPermissionService() {
  return {
    getStatus: async name => ACCESSORS[name]?.getStatus() ?? 'unavailable',
    requestPermission: async name =>
      ACCESSORS[name]?.showPrompt() ?? 'unavailable',
  };
}
