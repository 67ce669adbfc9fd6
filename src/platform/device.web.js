import { parse as parseUserAgent } from 'bowser';

/** Replaces Bowser's `os.name` with the name that users know. */
const SYSTEM_NAMES = { macOS: 'Mac', 'Chrome OS': 'Chromebook' };

function formatDeviceName({ browser, os, platform }) {
  const systemName =
    os.name === 'iOS' ? platform.model : (SYSTEM_NAMES[os.name] ?? os.name);
  return [browser.name || 'Browser', systemName].filter(Boolean).join(' on ');
}

/**
 * @param {string} [appVersion] The service worker omits it.
 * @returns {import('../types/ServiceTypes').DeviceService}
 */
export function createDeviceService(appVersion = '') {
  return {
    platform: 'web',
    appVersion,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
    // Only WebKit defines `standalone`, and a Mac has no touch points.
    isInstallRequired:
      navigator.standalone === false && navigator.maxTouchPoints > 0,
    getDefaultName: async () =>
      formatDeviceName(parseUserAgent(navigator.userAgent)),
    getBattery: async () => null,
  };
}
