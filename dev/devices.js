/**
 * The devices that a browser can open. Each has its own host, and with it its
 * own storage and its own connections to the emulators.
 */
const DEVICES = [
  { id: 'sharer', platform: 'android', deviceName: 'Home Pixel' },
  { id: 'receiver', platform: 'web' },
  { id: 'receiver2', platform: 'web' },
  { id: 'iphone', platform: 'ios', deviceName: 'iPhone 16' },
  { id: 'android', platform: 'android', deviceName: 'Galaxy A55' },
];

/**
 * The page's frames are subdomains of this host. Under plain `localhost` they
 * would be third-party sites, which many browsers deny storage.
 */
export const PAGE_HOSTNAME = 'textferry.localhost';

export function findDevice(hostname) {
  return DEVICES.find(({ id }) => hostname.startsWith(`${id}.`));
}

export function getPageOrigin() {
  return `http://${PAGE_HOSTNAME}:${window.location.port}`;
}

export function getFrameOrigin(deviceId) {
  return `http://${deviceId}.${PAGE_HOSTNAME}:${window.location.port}`;
}

/** Differs from the frame's origin, so that one fake phone never runs twice. */
export function getStandaloneOrigin(deviceId) {
  return `http://${deviceId}.localhost:${window.location.port}`;
}
