import { createStore } from 'zustand/vanilla';
import { version } from '../../package.json';

const DEFAULT_NAMES = {
  android: 'Pixel 8',
  ios: 'iPhone 16',
  web: 'Chrome on Mac',
};

/** A `DeviceService`. */
export function createFakeDevice({
  platform = 'android',
  deviceName = DEFAULT_NAMES[platform],
  isInstallRequired = false,
} = {}) {
  const store = createStore(() => ({
    battery: platform === 'web' ? null : { percent: 84, isCharging: true },
  }));
  return {
    platform,
    appVersion: version,
    privacyPolicyUrl: 'https://example.com/privacy',
    isInstallRequired,
    getDefaultName: async () => deviceName,
    getBattery: async () => store.getState().battery,

    store,
    setBattery: battery => store.setState({ battery }),
  };
}
