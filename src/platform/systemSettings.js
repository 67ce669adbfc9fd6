import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { SmsModule } from '../../modules/sms';

const ANDROID_8_API_LEVEL = 26;
const ANDROID_11_API_LEVEL = 30;
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

/** Returns the intent that opens `page`, or null when that is the app's own settings page. */
async function getAndroidIntent(page) {
  const packageName = getBundleId();
  const data = `package:${packageName}`;
  switch (page) {
    case 'notifications':
      return Platform.Version >= ANDROID_8_API_LEVEL
        ? {
            action: ActivityAction.APP_NOTIFICATION_SETTINGS,
            extra: { 'android.provider.extra.APP_PACKAGE': packageName },
          }
        : null;
    case 'dateTime':
      return { action: ActivityAction.DATE_SETTINGS };
    case 'security':
      return { action: ActivityAction.SECURITY_SETTINGS };
    case 'battery':
      // The request dialog closes at once for an app that is already exempt.
      return (await SmsModule.getSystemStatus()).isBatteryOptimized
        ? { action: ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, data }
        : { action: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS };
    case 'hibernation':
      return Platform.Version === ANDROID_11_API_LEVEL
        ? { action: 'android.intent.action.AUTO_REVOKE_PERMISSIONS', data }
        : null;
    case 'messagingApp':
      return {
        action: 'android.intent.action.MAIN',
        category: 'android.intent.category.APP_MESSAGING',
        flags: FLAG_ACTIVITY_NEW_TASK,
      };
    default:
      return null;
  }
}

async function openPage(page) {
  const intent =
    Platform.OS === 'android' ? await getAndroidIntent(page) : null;
  if (intent === null) {
    await openSettings();
    return;
  }
  const { action, ...parameters } = intent;
  await startActivityAsync(action, parameters);
}

/** @returns {import('../types/ServiceTypes').Services['systemSettings']} */
export function createSystemSettingsService() {
  return { openPage };
}
