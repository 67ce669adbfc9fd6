import * as Notifications from 'expo-notifications';
import { createPermissionService } from '../../src/platform/permissions';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

const permissions = createPermissionService();

test.each(['receiveSms', 'sendSms', 'phoneState', 'contacts'])(
  'reports %s as unavailable',
  async name => {
    expect(await permissions.getStatus(name)).toBe('unavailable');
  },
);

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])(
  'reports the notification response %j as %s',
  async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      ...response,
      granted: false,
    });

    expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
  },
);
