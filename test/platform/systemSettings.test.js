import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { SmsModule } from '../../modules/sms';
import { createSystemSettingsService } from '../../src/platform/systemSettings';

jest.mock('expo', () => ({
  requireOptionalNativeModule:
    jest.requireActual('./kotlinSource').createNativeModuleMock,
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: new Proxy(
    {},
    { get: (_target, name) => `android.settings.${name}` },
  ),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.textferry',
}));

const data = 'package:app.textferry';

function openPage(page, { apiLevel = 36, isBatteryOptimized = true } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  SmsModule.getSystemStatus.mockResolvedValue({ isBatteryOptimized });
  return createSystemSettingsService().openPage(page);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['dateTime', 'android.settings.DATE_SETTINGS', {}],
  ['security', 'android.settings.SECURITY_SETTINGS', {}],
  [
    'battery',
    'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    { data },
  ],
  [
    'notifications',
    'android.settings.APP_NOTIFICATION_SETTINGS',
    { extra: { 'android.provider.extra.APP_PACKAGE': 'app.textferry' } },
  ],
  [
    'messagingApp',
    'android.intent.action.MAIN',
    { category: 'android.intent.category.APP_MESSAGING', flags: 0x10000000 },
  ],
])('opens %s with %s', async (page, action, parameters) => {
  await openPage(page);

  expect(startActivityAsync).toHaveBeenCalledWith(action, parameters);
});

test('opens the battery list when the app is already exempt', async () => {
  await openPage('battery', { isBatteryOptimized: false });

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    {},
  );
});

test('opens the auto-revoke page for hibernation on Android 11', async () => {
  await openPage('hibernation', { apiLevel: 30 });

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.AUTO_REVOKE_PERMISSIONS',
    { data },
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
