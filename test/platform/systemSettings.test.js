import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { SmsModule, SystemSettingsModule } from '../../modules/sms';
import { createSystemSettingsService } from '../../src/platform/systemSettings';

jest.mock('expo', () => ({
  requireOptionalNativeModule:
    jest.requireActual('./kotlinSource').createNativeModuleMock,
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.textferry',
}));

const PACKAGE_URI = 'package:app.textferry';
const { openMessagingApp, startActivity } = SystemSettingsModule;

function openPage(page, { apiLevel = 36, isBatteryOptimized = true } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  SmsModule.getSystemStatus.mockResolvedValue({ isBatteryOptimized });
  return createSystemSettingsService().openPage(page);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['dateTime', 'android.settings.DATE_SETTINGS', null, {}],
  ['security', 'android.settings.SECURITY_SETTINGS', null, {}],
  [
    'battery',
    'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    PACKAGE_URI,
    {},
  ],
  [
    'notifications',
    'android.settings.APP_NOTIFICATION_SETTINGS',
    null,
    { 'android.provider.extra.APP_PACKAGE': 'app.textferry' },
  ],
])('opens %s with %s', async (page, action, dataUri, extras) => {
  await openPage(page);

  expect(startActivity).toHaveBeenCalledWith(action, dataUri, extras);
});

test('opens the messaging app', async () => {
  await openPage('messagingApp');

  expect(openMessagingApp).toHaveBeenCalledTimes(1);
});

test('opens the battery list when the app is already exempt', async () => {
  await openPage('battery', { isBatteryOptimized: false });

  expect(startActivity).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    null,
    {},
  );
});

test('opens the auto-revoke page for hibernation on Android 11', async () => {
  await openPage('hibernation', { apiLevel: 30 });

  expect(startActivity).toHaveBeenCalledWith(
    'android.intent.action.AUTO_REVOKE_PERMISSIONS',
    PACKAGE_URI,
    {},
  );
});

test.each([
  ['app', 36],
  ['hibernation', 31],
  ['notifications', 25],
])('opens the app settings for %s on API %i', async (page, apiLevel) => {
  await openPage(page, { apiLevel });

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('rejects when the phone lacks the page', async () => {
  startActivity.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await expect(openPage('security')).rejects.toThrow(
    'ActivityNotFoundException',
  );
});
