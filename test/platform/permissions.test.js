import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { AndroidPermissionsModule } from '../../modules/sms';
import { createPermissionService } from '../../src/platform/permissions';

jest.mock('expo', () => ({
  requireOptionalNativeModule:
    jest.requireActual('./kotlinSource').createNativeModuleMock,
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

const RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

const permissions = createPermissionService();

test.each(Object.keys(RESPONSES))('reports the status %s', async status => {
  AndroidPermissionsModule.getPermission.mockResolvedValue(RESPONSES[status]);

  expect(await permissions.getStatus('phoneState')).toBe(status);
});

test.each([
  ['receiveSms', 'android.permission.RECEIVE_SMS'],
  ['sendSms', 'android.permission.SEND_SMS'],
  ['phoneState', 'android.permission.READ_PHONE_STATE'],
  ['contacts', 'android.permission.READ_CONTACTS'],
])('requests %s as %s', async (name, androidName) => {
  AndroidPermissionsModule.requestPermission.mockResolvedValue(
    RESPONSES.granted,
  );

  await permissions.requestPermission(name);

  expect(AndroidPermissionsModule.requestPermission).toHaveBeenLastCalledWith(
    androidName,
  );
});

test.each([
  {
    name: 'receiveSms',
    apiLevel: 35,
    isSideloaded: true,
    expected: 'restricted',
  },
  { name: 'sendSms', apiLevel: 36, isSideloaded: true, expected: 'restricted' },
  { name: 'sendSms', apiLevel: 34, isSideloaded: true, expected: 'blocked' },
  { name: 'sendSms', apiLevel: 36, isSideloaded: false, expected: 'blocked' },
  { name: 'contacts', apiLevel: 36, isSideloaded: true, expected: 'blocked' },
])(
  'reports $name as $expected on API $apiLevel when isSideloaded is $isSideloaded',
  async ({ name, apiLevel, isSideloaded, expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    AndroidPermissionsModule.isSideloaded.mockResolvedValue(isSideloaded);
    AndroidPermissionsModule.getPermission.mockResolvedValue(RESPONSES.blocked);

    expect(await permissions.getStatus(name)).toBe(expected);
  },
);

test('reports notifications as undetermined before the first prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(RESPONSES.denied);
  AndroidPermissionsModule.getPermission.mockResolvedValue(
    RESPONSES.undetermined,
  );

  expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

test('reports notifications that are permitted but switched off as blocked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    ...RESPONSES.denied,
    granted: true,
  });

  expect(await permissions.getStatus('notifications')).toBe('blocked');
});

test('returns the result of the camera prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(RESPONSES.denied);

  expect(await permissions.requestPermission('camera')).toBe('denied');
});
