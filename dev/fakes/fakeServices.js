import { createFakeCamera } from './fakeCamera';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeContacts } from './fakeContacts';
import { createFakeDevice } from './fakeDevice';
import { createFakeForegroundService } from './fakeForegroundService';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLocale } from './fakeLocale';
import { createFakeLogger } from './fakeLogger';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakePush } from './fakePush';
import { createFakeScreenLock } from './fakeScreenLock';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSms } from './fakeSms';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemSettings } from './fakeSystemSettings';
import { createFakeVisibility } from './fakeVisibility';

/**
 * @typedef {object} FakeServiceOptions
 * @property {import('../../src/types/ModelTypes').PlatformName} [platform='android']
 * @property {string} [deviceName]
 * @property {number} [simCount=2]
 * @property {string | null} [regionCode='US'] The country of the SIMs.
 * @property {import('../../src/types/ModelTypes').Contact[]} [contacts]
 * @property {import('../../src/types/ServiceTypes').PermissionStatus} [permissionStatus='granted']
 * @property {string[]} [languageTags=['en-US']]
 * @property {boolean} [isOnline=true]
 * @property {boolean} [isVisible=true]
 * @property {boolean} [isInstallRequired=false]
 */

/**
 * Returns a fake of every service except `loadRelayClient`, and the `camera`
 * that controls `QrScanner`.
 *
 * @param {FakeServiceOptions} [options]
 */
export function createFakeServices(options = {}) {
  const device = createFakeDevice(options);
  const isAndroid = device.platform === 'android';
  const isPhone = device.platform !== 'web';
  const camera = createFakeCamera();
  const clock = createFakeClock();
  const permissions = createFakePermissions(options);

  return {
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    clock,
    network: createFakeNetwork(options),
    visibility: createFakeVisibility(options),
    device,
    locale: createFakeLocale(options),
    logger: createFakeLogger(),
    permissions,
    systemSettings: isPhone ? createFakeSystemSettings() : null,
    screenLock: isPhone ? createFakeScreenLock() : null,
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(),
    push: createFakePush(),
    sms: isAndroid ? createFakeSms({ ...options, clock, permissions }) : null,
    foregroundService: isAndroid ? createFakeForegroundService() : null,
    contacts: isAndroid
      ? createFakeContacts({ ...options, permissions })
      : null,
    QrScanner: camera.QrScanner,
    camera,
  };
}
