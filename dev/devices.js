/**
 * The devices that a browser can open. Each has its own host, and with it its
 * own storage and its own connections to the emulators.
 */
export const DEVICES = [
  {
    id: 'sharer',
    label: 'SIM phone',
    platform: 'android',
    deviceName: 'Home Pixel',
  },
  { id: 'receiver', label: 'Browser', platform: 'web' },
  { id: 'receiver2', label: 'Second browser', platform: 'web' },
  { id: 'iphone', label: 'iPhone', platform: 'ios', deviceName: 'iPhone 16' },
  {
    id: 'android',
    label: 'Android',
    platform: 'android',
    deviceName: 'Galaxy A55',
  },
];

export function findDevice(hostname) {
  return DEVICES.find(({ id }) => hostname === `${id}.localhost`);
}

export function getDeviceOrigin(deviceId, port) {
  return `http://${deviceId}.localhost:${port}`;
}

export function getDevPageOrigin(port) {
  return `http://localhost:${port}`;
}
