import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { SmsModule, SystemSettingsModule } from '../../modules/sms';

const ANDROID_8_API_LEVEL = 26;
const ANDROID_11_API_LEVEL = 30;

/** Returns the intent that opens `page`, or null when that is the app's own settings page. */
async function getAndroidIntent(page) {
  const packageName = getBundleId();
  const dataUri = `package:${packageName}`;
  switch (page) {
    case 'notifications':
      return Platform.Version >= ANDROID_8_API_LEVEL
        ? {
            action: 'android.settings.APP_NOTIFICATION_SETTINGS',
            extras: { 'android.provider.extra.APP_PACKAGE': packageName },
          }
        : null;
    case 'dateTime':
      return { action: 'android.settings.DATE_SETTINGS' };
    case 'security':
      return { action: 'android.settings.SECURITY_SETTINGS' };
    case 'battery':
      // The request dialog closes at once for an app that is already exempt.
      return (await SmsModule.getSystemStatus()).isBatteryOptimized
        ? {
            action: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
            dataUri,
          }
        : { action: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS' };
    case 'hibernation':
      return Platform.Version === ANDROID_11_API_LEVEL
        ? { action: 'android.intent.action.AUTO_REVOKE_PERMISSIONS', dataUri }
        : null;
    default:
      return null;
  }
}

async function openAndroidPage(page) {
  if (page === 'messagingApp') {
    return SystemSettingsModule.openMessagingApp();
  }
  const intent = await getAndroidIntent(page);
  if (intent === null) {
    return openSettings();
  }
  const { action, dataUri = null, extras = {} } = intent;
  return SystemSettingsModule.startActivity(action, dataUri, extras);
}

/** @returns {import('../types/ServiceTypes').Services['systemSettings']} */
export function createSystemSettingsService() {
  return {
    openPage: page =>
      Platform.OS === 'android' ? openAndroidPage(page) : openSettings(),
  };
}
