import { Platform } from 'react-native';
import {
  getDeviceName,
  getModel,
  getPowerState,
  getVersion,
} from 'react-native-device-info';

/** From iOS 16, the device name is only the product family. */
const GENERIC_NAMES = ['', 'unknown', 'iPhone', 'iPad'];

async function getDefaultName() {
  const deviceName = (await getDeviceName()).trim();
  return GENERIC_NAMES.includes(deviceName) ? getModel() : deviceName;
}

async function getBattery() {
  const { batteryLevel, batteryState } = (await getPowerState()) ?? {};
  const isLevelKnown = batteryLevel >= 0 && batteryLevel <= 1;
  if (!isLevelKnown) {
    return null;
  }
  return {
    percent: Math.round(batteryLevel * 100),
    // A plugged-in Android phone that holds a charge limit reports `unknown`.
    isCharging: batteryState !== 'unplugged',
  };
}

/** @returns {import('../types/ServiceTypes').DeviceService} */
export function createDeviceService() {
  return {
    platform: Platform.OS,
    appVersion: getVersion(),
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
    isInstallRequired: false,
    getDefaultName,
    getBattery,
  };
}
