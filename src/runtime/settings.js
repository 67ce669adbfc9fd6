import { createStore } from 'zustand/vanilla';
import { MAX_DEVICE_NAME_LENGTH } from '../protocol/limits';
import { AppError } from '../utils/AppError';

const SETTINGS_KEY = 'settings';

/** @type {import('../types/ModelTypes').Settings} */
export const DEFAULT_SETTINGS = {
  role: null,
  language: null,
  deviceName: '',
  isPreviewEnabled: true,
  isAppLockEnabled: false,
  isContactSharingEnabled: false,
  isNotificationPromptDismissed: false,
};

function parseDeviceName(text) {
  const deviceName = text.trim().replace(/\s+/g, ' ');
  if (deviceName.length === 0 || deviceName.length > MAX_DEVICE_NAME_LENGTH) {
    throw new AppError(
      'invalid_device_name',
      `deviceName has ${deviceName.length} characters; expected 1 to ${MAX_DEVICE_NAME_LENGTH}`,
    );
  }
  return deviceName;
}

/** Returns a store of the saved settings over this device's defaults. */
export async function loadSettings({ database, scope, services: { device } }) {
  const defaults = {
    ...DEFAULT_SETTINGS,
    role: device.platform === 'web' ? 'receiver' : null,
    deviceName: (await device.getDefaultName()).slice(
      0,
      MAX_DEVICE_NAME_LENGTH,
    ),
  };
  const settings = createStore(() => defaults);
  const applySaved = savedSettings =>
    settings.setState({ ...defaults, ...savedSettings });
  scope.addCleanup(database.onRecordChange(SETTINGS_KEY, applySaved));
  applySaved(await database.readRecord(SETTINGS_KEY));
  return settings;
}

/** @throws {AppError} `invalid_device_name` or `storage_failed`. */
export function saveSettings(database, changes) {
  return database.runTransaction(async transaction => {
    const savedSettings = {
      ...(await transaction.get(SETTINGS_KEY)),
      ...changes,
    };
    if ('deviceName' in changes) {
      savedSettings.deviceName = parseDeviceName(changes.deviceName);
    }
    transaction.set(SETTINGS_KEY, savedSettings);
  });
}
