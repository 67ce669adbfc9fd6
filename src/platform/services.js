import { createAndroidServices } from './androidServices';
import { createClipboardService } from './clipboard';
import { createClockService } from './clock';
import { createDeviceService } from './device';
import { getRelayClient } from './firebaseRelay';
import { createHapticsService } from './haptics';
import { createLocaleService } from './locale';
import { createLoggerService } from './logger';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';
import { createPushService } from './push';
import QrScanner from './QrScanner';
import { createScreenLockService } from './screenLock';
import { createSecureStorageService } from './secureStorage';
import { createStorageService } from './storage';
import { createSystemSettingsService } from './systemSettings';
import { createVisibilityService } from './visibility';

/** @returns {import('../types/ServiceTypes').Services} */
export function createPlatformServices() {
  const secureStorage = createSecureStorageService();
  return {
    loadRelayClient: async () => getRelayClient(),
    storage: createStorageService(),
    secureStorage,
    clock: createClockService(),
    network: createNetworkService(),
    visibility: createVisibilityService(),
    device: createDeviceService(),
    locale: createLocaleService(secureStorage),
    logger: createLoggerService(),
    permissions: createPermissionService(),
    systemSettings: createSystemSettingsService(),
    screenLock: createScreenLockService(),
    clipboard: createClipboardService(),
    haptics: createHapticsService(),
    notifications: createNotificationService(),
    push: createPushService(),
    QrScanner,
    ...createAndroidServices(),
  };
}
